import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewProps } from 'react-native';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, stroke } from './tokens';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Leave out for a chip that only acts, such as a suggestion. */
  isSelected?: boolean;
  /** A chip that can be selected is one of a set (radio) unless it turns on and off alone. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, onPress, icon, isSelected, role = 'radio', onLayout }: ChipProps) {
  const styles = useStyles();
  const ink = isSelected ? 'onSolid' : 'default';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size="sm" tone={ink} />}
        <Text variant="label" tone={ink}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The chip looks slimmer than the area that takes the press.
  target: {
    maxWidth: '100%',
    padding: space.xs,
    marginHorizontal: -space.xs,
    borderRadius: radius.full,
    outlineOffset: -stroke.thick,
  },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderRadius: radius.full,
    borderWidth: stroke.thin,
    borderColor: colors.edge,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
