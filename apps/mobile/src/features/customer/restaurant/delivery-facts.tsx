import { etaMinutes, kitchenMinutes } from '@food-delivery/domain';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Fact } from '../../../ui/fact';
import { Row } from '../../../ui/row';
import { cart } from '../../common/cart/cart';
import { useIsMapDown } from '../../common/map/use-map-status';

interface DeliveryFactsProps {
  restaurant: {
    deliveryFee: number;
    prepMinutes: number;
    busyMinutes: number;
    isOpen: boolean;
    offersPickup: boolean;
  };
  distanceKm: number | undefined;
}

export function DeliveryFacts({ restaurant, distanceKm }: DeliveryFactsProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const { deliveryFee, busyMinutes, isOpen } = restaurant;
  const isPickup = cart.use(({ fulfilment }) => fulfilment === 'pickup') && restaurant.offersPickup;
  const rideKm = useIsMapDown() ? undefined : distanceKm;
  const deliveryMinutes = rideKm === undefined ? undefined : etaMinutes(restaurant, rideKm);
  const minutes = isPickup ? kitchenMinutes(restaurant) : deliveryMinutes;

  return (
    <Row gap="md" wraps>
      {isOpen && minutes !== undefined && (
        <Fact icon={Clock} label={t('common.minutes', { count: minutes })} />
      )}
      {isPickup ? (
        <Fact icon={ShoppingBag} label={t('pickup.way.pickup')} />
      ) : (
        <Fact icon={Bike} label={deliveryFee === 0 ? t('home.freeDelivery') : money(deliveryFee)} />
      )}
      {distanceKm !== undefined && (
        <Fact icon={MapPin} label={t('home.distance', { km: distanceKm.toFixed(1) })} />
      )}
      {isOpen && busyMinutes > 0 && <Fact icon={Flame} tone="warning" label={t('home.busy')} />}
    </Row>
  );
}
