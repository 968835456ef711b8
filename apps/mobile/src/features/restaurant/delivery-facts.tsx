import { etaMinutes } from '@food-delivery/domain';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../shell/use-money';
import { Fact } from '../../ui/fact';
import { Row } from '../../ui/row';
import { useIsMapDown } from '../map/use-map-status';

interface DeliveryFactsProps {
  restaurant: { deliveryFee: number; prepMinutes: number; isOpen: boolean };
  distanceKm: number | undefined;
}

export function DeliveryFacts({
  restaurant: { deliveryFee, prepMinutes, isOpen },
  distanceKm,
}: DeliveryFactsProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const hasEta = !useIsMapDown() && isOpen && distanceKm !== undefined;

  return (
    <Row gap="md" wraps>
      {hasEta && (
        <Fact
          icon={Clock}
          label={t('common.minutes', { count: etaMinutes(prepMinutes, distanceKm) })}
        />
      )}
      <Fact icon={Bike} label={deliveryFee === 0 ? t('home.freeDelivery') : money(deliveryFee)} />
      {distanceKm !== undefined && (
        <Fact icon={MapPin} label={t('home.distance', { km: distanceKm.toFixed(1) })} />
      )}
    </Row>
  );
}
