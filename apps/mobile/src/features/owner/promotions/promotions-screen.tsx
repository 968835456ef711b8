import type { Promotion } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../data/server-time';
import { useWorkplace } from '../../../data/workplace';
import { formatDateRange } from '../../../i18n/format-time';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import { useGoBack } from '../../../shell/use-go-back';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { LongList } from '../../../ui/long-list';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useDealWording } from '../../common/restaurant/use-deal-wording';
import { usePromotions } from './use-promotions';

const TONES = {
  running: 'success',
  scheduled: 'info',
  usedUp: 'warning',
  ended: 'neutral',
} as const;

function stateOf({ active, startsAt, endsAt, maxUses, usedCount }: Promotion): keyof typeof TONES {
  const now = serverNow();
  if (!active || now > new Date(endsAt)) return 'ended';
  if (maxUses !== null && usedCount >= maxUses) return 'usedUp';
  return now < new Date(startsAt) ? 'scheduled' : 'running';
}

export function PromotionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack('Kitchen');
  const { restaurantId, isOwner } = useWorkplace();
  const add = (
    <Button
      size="large"
      label={t('promotions.add')}
      onPress={() => navigation.navigate('PromotionEdit')}
    />
  );

  return (
    <Screen
      isFixed
      header={<Header title={t('promotions.title')} onBack={goBack} />}
      banner={<OfflineBanner />}
      footer={isOwner && add}
    >
      <QueryView query={usePromotions(restaurantId)}>
        {(promotions) => (
          <LongList
            items={promotions}
            keyOf={({ id }) => id}
            empty={
              <EmptyState
                icon={TicketPercent}
                title={t('promotions.emptyTitle')}
                message={t('promotions.emptyMessage')}
              />
            }
          >
            {(promotion) => <PromotionCard promotion={promotion} />}
          </LongList>
        )}
      </QueryView>
    </Screen>
  );
}

function PromotionCard({ promotion }: { promotion: Promotion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headline, terms } = useDealWording()(promotion);
  const {
    id: promotionId,
    code,
    usedCount: count,
    maxUses: max,
    startsAt: from,
    endsAt: to,
  } = promotion;
  const state = stateOf(promotion);
  const uses =
    max === null ? t('promotions.used', { count }) : t('promotions.usedOf', { count, max });

  return (
    <Card gap="xs" onPress={() => navigation.navigate('PromotionEdit', { promotionId })}>
      <Row wraps>
        <Text variant="heading">{code}</Text>
        <Badge tone={TONES[state]} label={t(`promotions.state.${state}`)} />
        {!promotion.listed && <Badge label={t('promotions.unlisted')} />}
      </Row>
      <Text>{`${headline} · ${terms}`}</Text>
      <Text variant="small" tone="muted">{`${formatDateRange({ from, to })} · ${uses}`}</Text>
    </Card>
  );
}
