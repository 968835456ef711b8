import { plainDate } from '@food-delivery/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatWeekday } from '../../../i18n/format-time';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { RangeCalendar } from '../../../ui/range-calendar';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';

interface DayPickerProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DayPicker({ date, today, onChange }: DayPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const step = (days: number) =>
    onChange(plainDate(DateTime.fromISO(date, { zone: 'utc' }).plus({ days })));
  const shown = date === today ? t('reports.preset.today') : formatDate(date);
  const value = `${shown} · ${formatWeekday(date)}`;

  function pick(picked: string) {
    setIsOpen(false);
    onChange(picked);
  }

  return (
    <Row>
      <IconButton icon={ChevronLeft} label={t('closing.dayBefore')} onPress={() => step(-1)} />
      <Stack fills>
        <Button
          variant="secondary"
          icon={CalendarDays}
          label={value}
          aria-label={t('common.labelWithValue', { label: t('closing.day'), value })}
          onPress={() => setIsOpen(true)}
        />
      </Stack>
      <IconButton
        icon={ChevronRight}
        label={t('closing.dayAfter')}
        isDisabled={date >= today}
        onPress={() => step(1)}
      />
      <Sheet title={t('closing.day')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RangeCalendar range={{ from: date, to: date }} maxDate={today} onPick={pick} />
      </Sheet>
    </Row>
  );
}
