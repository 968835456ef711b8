import type { OrderStatus } from '@food-delivery/domain';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { Tone } from './palette';
import { filledWith, inkedWith } from './style-by';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** For a badge that lies on a picture or must be seen from afar. */
  isSolid?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isSolid = false }: BadgeProps) {
  const { solid, soft } = useTheme().tones[tone];
  const ink = isSolid ? 'onSolid' : tone;
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, filledWith(isSolid ? solid : soft)]}>
        {icon && <Icon icon={icon} size="sm" tone={ink} />}
        <Text variant="caption" tone={ink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusBadge({ status, label }: { status: OrderStatus; label: string }) {
  const { solid, soft } = useTheme().status[status];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, filledWith(soft)]}>
        <View style={[styles.dot, filledWith(solid)]} />
        <Text variant="caption" style={inkedWith(solid)}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a badge as wide as its words in a column, and still centred in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.full },
});
