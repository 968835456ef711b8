import type { Restaurant } from '@food-delivery/contract';
import { deliversTo, distanceKm } from '@food-delivery/domain';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pictureUri } from '../../../data/connection';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { ChipRow } from '../../../ui/chip-row';
import { IconButton } from '../../../ui/icon-button';
import { Picture } from '../../../ui/picture';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius, space, stroke } from '../../../ui/tokens';
import { useIsWide } from '../../../ui/use-breakpoint';
import { cart } from '../../common/cart/cart';
import { FulfilmentChoice } from '../../common/cart/fulfilment-choice';
import { HoursSheet } from '../../common/restaurant/hours-sheet';
import { OpenState } from '../../common/restaurant/open-state';
import { AverageRating } from '../../common/restaurant/rating-views';
import { useDeliveryAddress } from '../addresses/use-addresses';
import { DealTicket } from './deal-ticket';
import { DeliveryFacts } from './delivery-facts';
import { useUsableDeals } from './use-usable-deals';

/** The top of a menu: who this is, whether they can deliver, and their deals. */
export function Storefront({ restaurant }: { restaurant: Restaurant }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const address = useDeliveryAddress();
  const isPickup = cart.use(({ fulfilment }) => fulfilment === 'pickup') && restaurant.offersPickup;
  const [isShowingHours, setIsShowingHours] = useState(false);
  const { id, name, coverUrl, logoUrl, minOrder, offersPickup } = restaurant;
  const deals = useUsableDeals()(restaurant.deals);
  const isWide = useIsWide();

  return (
    <Stack gap="sm">
      <Card padding="none" gap="none" style={isWide && styles.halves}>
        <View style={isWide && styles.half}>
          <Picture
            uri={pictureUri(coverUrl)}
            name={name}
            aspectRatio={isWide ? 4 : 3.6}
            corner="none"
          />
          <View style={styles.logo}>
            <Picture uri={pictureUri(logoUrl)} name={name} size={isWide ? 'md' : 'sm'} />
          </View>
        </View>
        <Row gap="none" style={[styles.facts, isWide && [styles.half, styles.roomy]]}>
          <Stack gap="xs" fills>
            <Row wraps style={styles.standing}>
              <OpenState restaurant={restaurant} />
              <AverageRating restaurant={restaurant} />
              {minOrder > 0 && (
                <Text variant="small" tone="muted">
                  {t('restaurant.minOrder', { amount: money(minOrder) })}
                </Text>
              )}
            </Row>
            <DeliveryFacts
              restaurant={restaurant}
              distanceKm={address && distanceKm(restaurant, address)}
            />
          </Stack>
          <IconButton
            icon={Info}
            label={t('restaurant.hours')}
            onPress={() => setIsShowingHours(true)}
          />
        </Row>
      </Card>
      {(offersPickup || deals.length > 0) && (
        <ChipRow label={t('restaurant.offers')}>
          {offersPickup && <FulfilmentChoice />}
          {deals.map((deal) => (
            <DealTicket key={deal.id} restaurantId={id} deal={deal} />
          ))}
        </ChipRow>
      )}
      {address && !isPickup && !deliversTo(restaurant, address) && (
        <Banner tone="warning" message={t('errors.problem.out-of-range')} />
      )}
      {isShowingHours && (
        <HoursSheet restaurant={restaurant} onClose={() => setIsShowingHours(false)} />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  halves: { flexDirection: 'row' },
  half: { flex: 1 },
  roomy: { paddingLeft: space.xl, paddingRight: space.md },
  logo: {
    position: 'absolute',
    left: space.md,
    bottom: space.sm,
    padding: stroke.thick,
    borderRadius: radius.md + stroke.thick,
    backgroundColor: colors.surface,
  },
  facts: { paddingVertical: space.sm, paddingLeft: space.md },
  standing: { rowGap: space.xs },
}));
