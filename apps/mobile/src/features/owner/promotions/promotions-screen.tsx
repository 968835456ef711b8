import type { Promotion } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';
import { menuQuery } from '../../../data/menu';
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
import { daysOf } from '../../common/restaurant/restaurant-days';
import { useDealWording } from '../../common/restaurant/use-deal-wording';
import { stateOf } from './promotion-state';
import { usePromotions } from './use-promotions';

const TONES = {
  running: 'success',
  scheduled: 'info',
  paused: 'warning',
  usedUp: 'warning',
  ended: 'neutral',
} as const;

export function PromotionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack('Kitchen');
  const { restaurantId, isOwner } = useWorkplace();
  const timezone = useQuery(menuQuery(restaurantId)).data?.restaurant.timezone;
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
            {(promotion) => <PromotionCard promotion={promotion} timezone={timezone} />}
          </LongList>
        )}
      </QueryView>
    </Screen>
  );
}

function PromotionCard({
  promotion,
  timezone,
}: {
  promotion: Promotion;
  timezone: string | undefined;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headline, terms } = useDealWording()(promotion);
  const { id: promotionId, code, usedCount: count, maxUses: max } = promotion;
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
      <Text variant="small" tone="muted">
        {timezone ? `${formatDateRange(daysOf(promotion, timezone))} · ${uses}` : uses}
      </Text>
    </Card>
  );
}
