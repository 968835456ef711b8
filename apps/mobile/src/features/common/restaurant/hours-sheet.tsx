import type { Restaurant } from '@food-delivery/contract';
import { comingSpecialHours, type HoursSpan, isAllDay, WEEKDAYS } from '@food-delivery/domain';
import type { TFunction } from 'i18next';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../data/server-time';
import { formatPhone } from '../../../i18n/format-phone';
import { formatDateRange, formatTimeOfDay } from '../../../i18n/format-time';
import { Fact } from '../../../ui/fact';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';

export function describeDay(spans: HoursSpan[], t: TFunction): string {
  const describe = ({ open, close }: HoursSpan) =>
    isAllDay({ open, close })
      ? t('restaurant.allDay')
      : `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
  return spans.map(describe).join('\n') || t('home.closed');
}

export function HoursSheet({
  restaurant,
  onClose,
}: {
  restaurant: Restaurant;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet isTextOnly title={t('restaurant.hours')} isOpen onClose={onClose}>
      <Fact icon={MapPin} label={restaurant.addressLine} />
      <Fact icon={Phone} label={formatPhone(restaurant.phone)} />
      {WEEKDAYS.map((day) => (
        <Row key={day} accessible justify="space-between" align="flex-start">
          <Text variant="strong">{t(`restaurant.weekday.${day}`)}</Text>
          <Text isTabular>{describeDay(restaurant.hours[day], t)}</Text>
        </Row>
      ))}
      {comingSpecialHours(restaurant.specialHours, serverNow()).map((entry) => (
        <Row key={entry.from + entry.to} accessible justify="space-between" align="flex-start">
          <Text variant="strong" tone="warning">
            {formatDateRange(entry)}
          </Text>
          <Text isTabular>{describeDay(entry.spans, t)}</Text>
        </Row>
      ))}
    </Sheet>
  );
}
