import { View } from 'react-native';
import { ChoiceRow } from './choice-row';
import { Pressable } from './pressable';
import { makeStyles } from './theme';
import { disabledOpacity, iconSize, radius, space, target } from './tokens';

interface SwitchProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

/** The switch alone, for a row that shows its own text. The label is read out, not shown. */
export function Switch({ label, isChecked, onChange, isDisabled }: SwitchProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      commits={`${label} ${String(isChecked)}`}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Track isChecked={isChecked} />
    </Pressable>
  );
}

export function SwitchRow({ onChange, ...props }: SwitchProps & { hint?: string }) {
  return (
    <ChoiceRow
      {...props}
      role="switch"
      onPress={() => onChange(!props.isChecked)}
      mark={<Track isChecked={props.isChecked} />}
    />
  );
}

function Track({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isChecked && styles.checked]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  disabled: { opacity: disabledOpacity },
  track: {
    width: target.normal,
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  checked: { alignItems: 'flex-end', backgroundColor: tones.success.solid },
  thumb: {
    width: iconSize.md,
    height: iconSize.md,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
