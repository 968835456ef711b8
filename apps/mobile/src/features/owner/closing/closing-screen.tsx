import { isRefusal, problem } from '@food-delivery/contract';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../../data/workplace';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import { shareText } from '../../../shell/share-text';
import { toastError } from '../../../shell/toast-error';
import { useGoBack } from '../../../shell/use-go-back';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { closingText, verdictOf } from './closing-wording';
import { DayPicker } from './day-picker';
import { TillCheck, WalletChecks } from './money-checks';
import { StillOpen } from './still-open';
import { useTicks } from './ticks';
import { useClosing } from './use-closing';

export function ClosingScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const money = useMoney();
  const { restaurantName, isOwner } = useWorkplace();
  const { query, freshness, days, choose } = useClosing();
  const error = isOwner ? query.error : problem('owner-only');
  const closing = isRefusal(error) ? undefined : query.data;
  const ticks = useTicks(closing);

  const footer = closing && (
    <>
      <Banner {...verdictOf(closing, ticks, freshness)} />
      <Button
        icon={Share}
        label={t('closing.share')}
        onPress={() => {
          const text = closingText({ restaurantName, closing, ticks, freshness }, money);
          shareText(text).catch(toastError);
        }}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('closing.title')} onBack={goBack} />}
      banner={<OfflineBanner />}
      footer={footer}
    >
      {days && (
        <DayPicker
          date={days.date}
          today={days.today}
          onChange={(date) => choose({ date, today: days.today })}
        />
      )}
      <QueryView query={{ ...query, error }}>
        {(loaded) => (
          <>
            <TillCheck closing={loaded} ticks={ticks} />
            <StillOpen closing={loaded} />
            <WalletChecks closing={loaded} ticks={ticks} />
            <Text variant="small" tone="muted">
              {t('closing.notice')} {t('closing.ticksStay')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
