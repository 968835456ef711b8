import { SAMPLE_ROLES, type SampleRole } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import Bike from 'lucide-react-native/icons/bike';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api } from '../../../data/api';
import { signInWith } from '../../../data/session';
import { FormError } from '../../../forms/form-error';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { signInFailures } from '../../common/identity/auth-fields';

const ICONS = { customer: ShoppingBag, owner: Store, staff: ChefHat, rider: Bike };

export function SampleRoles() {
  const { t } = useTranslation();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (role: SampleRole) => signInWith(() => api.signInAsSample({ body: { role } })),
  });

  return (
    <Card>
      <Section title={t('auth.demoTitle')} subtitle={t('auth.demoMessage')}>
        <Row wraps>
          {SAMPLE_ROLES.map((role) => (
            <View key={role} style={styles.half}>
              <Button
                variant="secondary"
                icon={ICONS[role]}
                label={t(`auth.sample.${role}`)}
                aria-label={t('auth.sampleNamed', { role: t(`auth.sample.${role}`) })}
                isLoading={isPending && variables === role}
                onPress={() => mutate(role)}
              />
            </View>
          ))}
        </Row>
        {error && <FormError message={signInFailures.describeFailure(error)} />}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '45%' } });
