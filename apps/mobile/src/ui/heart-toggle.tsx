import Heart from 'lucide-react-native/icons/heart';
import { Pressable } from './pressable';
import { makeStyles, useInk } from './theme';
import { iconSize, radius } from './tokens';

interface HeartToggleProps {
  /** Read out, not shown. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function HeartToggle({ label, isChecked, onChange }: HeartToggleProps) {
  const styles = useStyles();
  const ink = useInk(isChecked ? 'accent' : 'default');

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      commits={`${label} ${String(isChecked)}`}
      onPress={() => onChange(!isChecked)}
      style={styles.button}
    >
      <Heart aria-hidden size={iconSize.md} color={ink} fill={isChecked ? ink : 'none'} />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
