import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from './brand-mark';
import { Count } from './count';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, stroke, target } from './tokens';
import { useIsWide } from './use-breakpoint';

interface TabProps {
  label: string;
  icon: LucideIcon;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

/** A bar along the bottom of a phone, and a rail down the left of a wide window. */
export function TabBar({ items }: { items: readonly TabProps[] }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const tabs = items.map((item) => <Tab key={item.label} {...item} />);

  if (!isWide) {
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  }
  return (
    <View style={[styles.rail, { paddingTop: insets.top + space.xl, paddingLeft: insets.left }]}>
      <BrandMark />
      <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
        {tabs}
      </View>
    </View>
  );
}

function Tab({ label, icon, count, isSelected, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const ink = isSelected ? 'accent' : 'muted';

  return (
    <Pressable
      role="tab"
      aria-label={count ? t('common.labelWithValue', { label, value: count }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isWide ? styles.railTab : styles.barTab]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon icon={icon} size="lg" tone={ink} />
        <View style={styles.count}>{count ? <Count value={count} /> : null}</View>
      </View>
      <Text variant="caption" tone={ink} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: stroke.thin,
    borderColor: colors.line,
  },
  rail: {
    alignItems: 'center',
    gap: space.xl,
    backgroundColor: colors.surface,
    borderRightWidth: stroke.thin,
    borderColor: colors.line,
  },
  railTabs: { gap: space.xs, paddingHorizontal: space.sm },
  tab: {
    alignItems: 'center',
    minHeight: target.large,
    paddingVertical: space.sm,
    outlineOffset: -stroke.thick,
  },
  barTab: { flex: 1 },
  railTab: { width: 76, gap: space.xs, borderRadius: radius.md },
  pill: { paddingVertical: space.xs, paddingHorizontal: space.lg, borderRadius: radius.full },
  selectedPill: { backgroundColor: tones.accent.soft },
  count: { position: 'absolute', top: -space.xs, right: 0 },
}));
