import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ChoiceRow, type ChoiceProps } from './choice-row';
import { FieldError } from './field-error';
import { Icon } from './icon';
import { makeStyles } from './theme';
import { iconSize, radius, stroke } from './tokens';

interface CheckboxProps extends ChoiceProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({ isChecked, onChange, error, ...choice }: CheckboxProps) {
  const styles = useStyles();
  return (
    <View>
      <ChoiceRow
        {...choice}
        role="checkbox"
        isChecked={isChecked}
        onPress={() => onChange(!isChecked)}
        mark={
          <View style={[styles.box, Boolean(error) && styles.invalid, isChecked && styles.checked]}>
            {isChecked && <Icon icon={Check} size="sm" tone="onSolid" />}
          </View>
        }
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  box: {
    width: iconSize.lg,
    height: iconSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: stroke.thick,
    borderColor: colors.outline,
  },
  invalid: { borderColor: tones.danger.solid },
  checked: { backgroundColor: tones.accent.solid, borderColor: tones.accent.solid },
}));
