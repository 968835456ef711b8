import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { useInputStyles } from './input-styles';
import { Pressable } from './pressable';
import { RadioGroup, type RadioOption } from './radio-group';
import { Sheet } from './sheet';
import { Text } from './text';
import { space } from './tokens';

interface SelectProps<Value> extends FieldProps {
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');

  function choose(next: Value) {
    setIsOpen(false);
    onChange(next);
  }

  return (
    <Field {...field}>
      <Pressable
        aria-label={t('common.labelWithValue', { label: field.label, value: shown })}
        aria-haspopup="dialog"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[inputStyles.box, styles.box, Boolean(field.error) && inputStyles.invalid]}
      >
        <Text tone={chosen ? 'default' : 'muted'}>{shown}</Text>
        <Icon icon={ChevronDown} tone="muted" />
      </Pressable>
      <Sheet title={field.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioGroup label={field.label} options={options} value={value} onChange={choose} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', padding: space.md },
});
