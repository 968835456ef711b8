import type { Restaurant } from '@food-delivery/contract';
import { deliversTo, distanceKm } from '@food-delivery/domain';
import Info from 'lucide-react-native/icons/info';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pictureUri } from '../../data/connection';
import { useMoney } from '../../shell/use-money';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Picture } from '../../ui/picture';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/use-breakpoint';
import { useDeliveryAddress } from '../addresses/public/use-addresses';
import { cart, setPromoCode, usePromoCode } from '../cart/public/cart';
import { FulfilmentChoice } from '../cart/public/fulfilment-choice';
import { useDealWording } from '../deals/public/use-deal-wording';
import { AverageRating } from '../ratings/public/rating-views';
import { DeliveryFacts } from './public/delivery-facts';
import { HoursSheet } from './public/hours-sheet';
import { OpenState } from './public/open-state';

/** The top of a menu: who this is, whether they can deliver, and their deals. */
export function Storefront({ restaurant }: { restaurant: Restaurant }) {
  const { t } = useTranslation();
  const money = useMoney();
  const wording = useDealWording();
  const address = useDeliveryAddress();
  const promoCode = usePromoCode(restaurant.id);
  const isPickup = cart.use(({ fulfilment }) => fulfilment === 'pickup') && restaurant.offersPickup;
  const [isShowingHours, setIsShowingHours] = useState(false);
  const { id, name, coverUrl, logoUrl, minOrder, deals } = restaurant;
  const isWide = useIsWide();
  const Halves = isWide ? Row : Stack;

  return (
    <>
      <Card padding="none" gap="none">
        <Halves gap="none">
          <Stack fills={isWide}>
            <Picture
              uri={pictureUri(coverUrl)}
              name={name}
              aspectRatio={isWide ? 2.8 : 2.3}
              corner="none"
            />
          </Stack>
          <Stack padding="md" fills={isWide}>
            <Row gap="md">
              <Picture uri={pictureUri(logoUrl)} name={name} size="sm" />
              <Stack gap="xs" fills>
                <OpenState restaurant={restaurant} />
                <AverageRating restaurant={restaurant} />
                {minOrder > 0 && (
                  <Text variant="small" tone="muted">
                    {t('restaurant.minOrder', { amount: money(minOrder) })}
                  </Text>
                )}
              </Stack>
              <IconButton
                icon={Info}
                label={t('restaurant.hours')}
                onPress={() => setIsShowingHours(true)}
              />
            </Row>
            <DeliveryFacts
              restaurant={restaurant}
              distanceKm={address && distanceKm(restaurant, address)}
            />
            {restaurant.offersPickup && <FulfilmentChoice />}
          </Stack>
        </Halves>
      </Card>
      {address && !isPickup && !deliversTo(restaurant, address) && (
        <Banner tone="warning" message={t('errors.problem.out-of-range')} />
      )}
      {deals.map((deal) => (
        <Banner
          key={deal.id}
          tone="success"
          icon={TicketPercent}
          title={wording(deal).headline}
          message={
            deal.code === promoCode ? t('deals.applied', { code: deal.code }) : wording(deal).terms
          }
          action={
            deal.code === promoCode
              ? undefined
              : { label: t('deals.use'), onPress: () => setPromoCode(id, deal.code) }
          }
        />
      ))}
      {isShowingHours && (
        <HoursSheet restaurant={restaurant} onClose={() => setIsShowingHours(false)} />
      )}
    </>
  );
}
