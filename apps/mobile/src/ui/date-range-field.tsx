import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../i18n/format-time';
import { Button } from './button';
import type { FieldProps } from './field';
import { PickerBox } from './picker-box';
import { type DateRange, RangeCalendar } from './range-calendar';
import { Sheet } from './sheet';
import { Text } from './text';

interface DateRangeFieldProps extends FieldProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  maxDate?: string;
}

export function DateRangeField({ value, onChange, maxDate, ...field }: DateRangeFieldProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<DateRange & { awaitsEnd?: boolean }>();

  function pick(date: string) {
    if (!draft?.awaitsEnd) setDraft({ from: date, to: date, awaitsEnd: true });
    else if (date < draft.from) setDraft({ from: date, to: draft.from });
    else setDraft({ from: draft.from, to: date });
  }

  function apply({ from, to }: DateRange) {
    setDraft(undefined);
    onChange({ from, to });
  }

  return (
    <PickerBox
      {...field}
      shown={formatDateRange(value)}
      icon={CalendarDays}
      isOpen={draft !== undefined}
      onOpen={() => setDraft(value)}
    >
      {draft && (
        <Sheet
          title={field.label}
          isOpen
          onClose={() => setDraft(undefined)}
          footer={
            <Button
              label={t('common.done')}
              trailing={formatDateRange(draft)}
              onPress={() => apply(draft)}
            />
          }
        >
          <Text tone="muted">
            {t(draft.awaitsEnd ? 'common.pickLastDay' : 'common.pickFirstDay')}
          </Text>
          <RangeCalendar range={draft} maxDate={maxDate} onPick={pick} />
        </Sheet>
      )}
    </PickerBox>
  );
}
