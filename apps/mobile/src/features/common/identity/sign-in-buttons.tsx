import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';

/** For a screen that a signed-out person can open, and comes back to with an account. */
export function SignInButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button size="large" label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Button
        variant="secondary"
        label={t('join.haveAccount')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}
