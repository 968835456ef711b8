import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface QuantityStepperProps {
  /** What is being counted, as in "Increase Chicken adobo". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  /** With 0, the last step down is offered as Remove. */
  min?: number;
  max: number;
}

export function QuantityStepper({ label, value, onChange, min = 1, max }: QuantityStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRemoving = min === 0 && value === 1;

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={isRemoving ? Trash : Minus}
        label={t(isRemoving ? 'common.removeNamed' : 'common.decrease', { label })}
        isCommitting={isRemoving}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" align="center" isTabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.sunken,
  },
  value: { flexGrow: 1, minWidth: space.xl },
}));
