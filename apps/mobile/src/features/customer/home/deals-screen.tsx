import type { Address, Deal, NearbyRestaurant } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pictureUri } from '../../../data/connection';
import { formatDate } from '../../../i18n/format-time';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { LongList } from '../../../ui/long-list';
import { Picture } from '../../../ui/picture';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useIsWide } from '../../../ui/use-breakpoint';
import { setPromo } from '../../common/cart/cart';
import { OpenState } from '../../common/restaurant/open-state';
import { useDealWording } from '../../common/restaurant/use-deal-wording';
import { useUsableDeals, useUsedUpPromotions } from '../restaurant/use-usable-deals';
import { AddressGate, PADDED_SKELETON } from './address-gate';
import { useNearby } from './use-nearby';

export function DealsScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      isFixed
      width="wide"
      header={<Header title={t('deals.title')} />}
      banner={<OfflineBanner />}
    >
      <AddressGate>{(address) => <Deals address={address} />}</AddressGate>
    </Screen>
  );
}

function Deals({ address }: { address: Address }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const nearby = useNearby(address);
  const usedUp = useUsedUpPromotions();
  const usable = useUsableDeals();
  return (
    <QueryView
      query={usedUp.data ? nearby : { ...usedUp, data: undefined }}
      skeleton={PADDED_SKELETON}
    >
      {(restaurants) => (
        <LongList
          items={restaurants.flatMap((restaurant) =>
            usable(restaurant.deals).map((deal) => ({ restaurant, deal })),
          )}
          keyOf={({ deal }) => deal.id}
          columns={isWide ? 2 : 1}
          empty={
            <EmptyState
              icon={TicketPercent}
              title={t('deals.emptyTitle')}
              message={t('deals.emptyMessage')}
            />
          }
        >
          {(offer) => <DealCard {...offer} />}
        </LongList>
      )}
    </QueryView>
  );
}

function DealCard({ restaurant, deal }: { restaurant: NearbyRestaurant; deal: Deal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headline, terms } = useDealWording()(deal);
  const { id: restaurantId, name, logoUrl, isOpen } = restaurant;

  function take() {
    setPromo(restaurantId, deal);
    navigation.navigate('Restaurant', { restaurantId });
  }

  return (
    <Card style={styles.grows}>
      <Row gap="md" align="flex-start" style={styles.grows}>
        <Picture uri={pictureUri(logoUrl)} name={name} size="md" />
        <Stack gap="none" fills>
          <Text variant="title" tone="accent">
            {headline}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" tone="muted">
            {terms}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Row>
        <Stack gap="xs" fills>
          <Row wraps>
            <Badge tone="accent" icon={TicketPercent} label={deal.code} />
            {!isOpen && <OpenState restaurant={restaurant} />}
          </Row>
          <Text variant="small" tone="muted">
            {t('deals.until', { date: formatDate(deal.lastDay) })}
          </Text>
        </Stack>
        <Button
          label={t('deals.use')}
          aria-label={t('deals.useNamed', { code: deal.code, name })}
          onPress={take}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });
