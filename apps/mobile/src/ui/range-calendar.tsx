import { plainDate } from '@food-delivery/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatMonth, formatWeekday } from '../i18n/format-time';
import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, target } from './tokens';

/** Plain dates such as `2027-01-31`, both included. They belong to no time zone. */
export interface DateRange {
  from: string;
  to: string;
}

interface RangeCalendarProps {
  range: DateRange;
  maxDate?: string;
  onPick: (date: string) => void;
}

/** Always six weeks from a Sunday, so that the buttons stay put from month to month. */
function weeksAround(month: DateTime): DateTime[][] {
  const first = month.minus({ days: month.weekday % 7 });
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => first.plus({ weeks: week, days: day })),
  );
}

export function RangeCalendar({ range: { from, to }, maxDate, onPick }: RangeCalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() => DateTime.fromISO(to, { zone: 'utc' }).startOf('month'));
  const weeks = weeksAround(month);

  function renderDay(day: DateTime) {
    const date = plainDate(day);
    if (day.month !== month.month) return <View key={date} style={styles.day} />;
    const isEnd = date === from || date === to;
    const isDisabled = maxDate !== undefined && date > maxDate;
    const plainInk = isDisabled ? 'muted' : 'default';
    return (
      <Pressable
        key={date}
        aria-label={formatDate(date)}
        isDisabled={isDisabled}
        onPress={() => onPick(date)}
        style={[styles.day, date > from && date < to && styles.between, isEnd && styles.end]}
      >
        <Text
          variant={isDisabled ? 'body' : 'strong'}
          tone={isEnd ? 'onSolid' : plainInk}
          isTabular
          maxFontSizeMultiplier={1.5}
        >
          {day.day}
        </Text>
      </Pressable>
    );
  }

  return (
    <Stack gap="none">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          onPress={() => setMonth(month.minus({ months: 1 }))}
        />
        <Text variant="heading" aria-live="polite">
          {formatMonth(plainDate(month))}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onPress={() => setMonth(month.plus({ months: 1 }))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((day) => (
          <Text
            key={day.weekday}
            variant="caption"
            tone="muted"
            align="center"
            style={styles.weekday}
          >
            {formatWeekday(plainDate(day))}
          </Text>
        ))}
      </Row>
      {weeks.map((days, week) => (
        <Row key={week} gap="none">
          {days.map(renderDay)}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  weekday: { flex: 1 },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
  },
  between: { backgroundColor: tones.accent.soft },
  end: { backgroundColor: tones.accent.solid, borderRadius: radius.md },
}));
