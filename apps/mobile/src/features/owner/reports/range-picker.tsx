import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/chip';
import { ChipRow } from '../../../ui/chip-row';
import { DateRangeField } from '../../../ui/date-range-field';
import type { DateRange } from '../../../ui/range-calendar';
import { Stack } from '../../../ui/stack';
import { contentWidth } from '../../../ui/tokens';
import { presetsFor } from './range-presets';

interface RangePickerProps {
  today: string;
  /** Undefined is today, whichever day that is by now. */
  value: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
}

export function RangePicker({
  today,
  value = { from: today, to: today },
  onChange,
}: RangePickerProps) {
  const { t } = useTranslation();
  const presets = presetsFor(today);
  const selected = presets.find(({ range }) => range.from === value.from && range.to === value.to);

  return (
    <Stack gap="sm">
      <ChipRow label={t('reports.ranges')}>
        {presets.map(({ name, range }) => (
          <Chip
            key={name}
            label={t(`reports.preset.${name}`)}
            isSelected={name === selected?.name}
            onPress={() => onChange(name === 'today' ? undefined : range)}
          />
        ))}
      </ChipRow>
      <View style={styles.dates}>
        <DateRangeField
          label={t('reports.dates')}
          value={value}
          maxDate={today}
          onChange={onChange}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ dates: { maxWidth: contentWidth.dialog } });
