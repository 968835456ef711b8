import { View } from 'react-native';
import { ChoiceRow, type ChoiceProps } from './choice-row';
import { FieldError } from './field-error';
import { makeStyles } from './theme';
import { iconSize, radius, stroke } from './tokens';

export interface RadioOption<Value> extends ChoiceProps {
  value: Value;
}

interface RadioGroupProps<Value> {
  /** Read out, not shown: a section or a sheet gives the group its visible title. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value: chosen,
  onChange,
  error,
}: RadioGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ value, ...choice }) => (
        <ChoiceRow
          key={value}
          {...choice}
          role="radio"
          isChecked={value === chosen}
          onPress={() => onChange(value)}
          mark={<View style={[styles.ring, value === chosen && styles.checked]} />}
        />
      ))}
      <FieldError message={error} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  ring: {
    width: iconSize.lg,
    height: iconSize.lg,
    borderRadius: radius.full,
    borderWidth: stroke.thick,
    borderColor: colors.outline,
  },
  checked: { borderWidth: stroke.bar + stroke.thin, borderColor: tones.accent.solid },
}));
