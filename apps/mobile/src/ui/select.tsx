import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './field';
import { PickerBox } from './picker-box';
import { RadioGroup, type RadioOption } from './radio-group';
import { Sheet } from './sheet';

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
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');

  function choose(next: Value) {
    setIsOpen(false);
    onChange(next);
  }

  return (
    <PickerBox
      {...field}
      shown={shown}
      isPlaceholder={!chosen}
      icon={ChevronDown}
      isOpen={isOpen}
      onOpen={() => setIsOpen(true)}
    >
      <Sheet title={field.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioGroup label={field.label} options={options} value={value} onChange={choose} />
      </Sheet>
    </PickerBox>
  );
}
