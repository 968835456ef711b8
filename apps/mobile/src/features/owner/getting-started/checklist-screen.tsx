import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Share from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { navigateWhenReady } from '../../../shell/navigation-ref';
import { OfflineBanner } from '../../../shell/offline-banner';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { type Step, useChecklist } from './use-checklist';

const TARGETS = {
  menu: { icon: UtensilsCrossed, screen: 'MenuImport' },
  hours: { icon: Clock, screen: 'RestaurantSettings' },
  payment: { icon: Wallet, screen: 'PaymentAccounts' },
  staff: { icon: Users, screen: 'Staff' },
  share: { icon: Share, screen: 'Share' },
} as const;

export function ChecklistScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack('Kitchen');
  const { steps, markSeen } = useChecklist();

  function open(step: Step) {
    markSeen(step);
    navigation.navigate(TARGETS[step].screen);
  }

  return (
    <Screen
      header={<Header title={t('checklist.title')} onBack={goBack} />}
      banner={<OfflineBanner />}
    >
      <ListCard>
        {steps.map(({ step, isDone }) => (
          <ListRow
            key={step}
            icon={isDone ? Check : TARGETS[step].icon}
            tone={isDone ? 'success' : 'accent'}
            title={t(`checklist.step.${step}`)}
            subtitle={isDone ? t('common.done') : t(`checklist.hint.${step}`)}
            onPress={() => open(step)}
          />
        ))}
      </ListCard>
      <Button
        variant="secondary"
        label={t('checklist.typeMenu')}
        onPress={() => navigateWhenReady('Kitchen', { screen: 'Menu' })}
      />
      <Text tone="muted">{t('checklist.then')}</Text>
    </Screen>
  );
}
