import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session-state';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';

/** The ways out of work: to ordering food, and to one's account. */
export function PersonalRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useUser();

  return (
    <ListCard>
      <ListRow
        icon={ShoppingBag}
        title={t('more.orderFood')}
        onPress={() => navigation.reset({ routes: [{ name: 'Ordering' }] })}
      />
      <ListRow
        icon={UserRound}
        title={t('profile.title')}
        subtitle={name}
        onPress={() => navigation.navigate('Account')}
      />
    </ListCard>
  );
}
