import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
  /** Colours the count, for work that is waiting. */
  isUrgent?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Read out, not shown. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Counts stand above their labels, so that six segments fit a small phone. */
export function SegmentedControl<Value extends string>({
  label: groupLabel,
  options,
  value: chosen,
  onChange,
}: SegmentedControlProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={groupLabel}
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
      {options.map(({ value, label, count, isUrgent }) => {
        const isSelected = value === chosen;
        const ink = isSelected ? 'onSolid' : 'muted';
        const countInk = isUrgent ? 'accent' : 'default';
        const hasCount = count !== undefined;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-label={hasCount ? t('common.labelWithValue', { label, value: count }) : label}
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, hasCount && styles.counted, isSelected && styles.selected]}
          >
            {hasCount && (
              <Text variant="heading" tone={isSelected ? ink : countInk} isTabular>
                {count}
              </Text>
            )}
            <Text variant={hasCount ? 'caption' : 'label'} tone={ink}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    // The track would clip a focus ring drawn outside it.
    outlineOffset: -space.xs,
  },
  counted: { paddingHorizontal: space.xs },
  selected: { backgroundColor: colors.text, outlineColor: colors.ground },
}));
