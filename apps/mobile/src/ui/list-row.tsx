import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { Tone } from './palette';
import { Pressable } from './pressable';
import { filledWith } from './style-by';
import { Subtitled } from './subtitled';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space, stroke, target } from './tokens';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Stands where the icon would, such as a picture. */
  leading?: ReactNode;
  /** What a setting is set to, opposite its title. */
  value?: string;
  trailing?: ReactNode;
  tone?: Tone;
  /** Adds a chevron. A row that can be pressed must hold no other control. */
  onPress?: () => void;
  /** For a row whose press acts at once, where most open something. */
  isCommitting?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  tone = 'neutral',
  onPress,
  isCommitting,
}: ListRowProps) {
  const { tones } = useTheme();
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.disc, filledWith(tones[tone].soft)]}>
          <Icon icon={icon} tone={tone} />
        </View>
      )}
      <Subtitled subtitle={subtitle}>
        <Text variant="strong" tone={tone === 'danger' ? tone : 'default'}>
          {title}
        </Text>
      </Subtitled>
      {value ? (
        <Text tone="muted" variant="small" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable commits={isCommitting ? title : undefined} onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} tone="muted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.large,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    // The card around a row would clip a focus ring drawn outside it.
    outlineOffset: -stroke.thick,
  },
  value: { maxWidth: '55%' },
  disc: { padding: space.sm, borderRadius: radius.full },
});
