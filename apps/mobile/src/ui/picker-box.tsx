import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { useInputStyles } from './input-styles';
import { Pressable } from './pressable';
import { Text } from './text';
import { space } from './tokens';

interface PickerBoxProps extends FieldProps {
  shown: string;
  isPlaceholder?: boolean;
  icon: LucideIcon;
  isOpen: boolean;
  onOpen: () => void;
  /** The sheet that it opens. */
  children: ReactNode;
}

/** A field whose value is chosen in a sheet and not typed. */
export function PickerBox({
  shown,
  isPlaceholder,
  icon,
  isOpen,
  onOpen,
  children,
  ...field
}: PickerBoxProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  return (
    <Field {...field}>
      <Pressable
        aria-label={t('common.labelWithValue', { label: field.label, value: shown })}
        aria-haspopup="dialog"
        aria-expanded={isOpen}
        onPress={onOpen}
        style={[inputStyles.box, styles.box, Boolean(field.error) && inputStyles.invalid]}
      >
        <Text tone={isPlaceholder ? 'muted' : 'default'}>{shown}</Text>
        <Icon icon={icon} tone="muted" />
      </Pressable>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', padding: space.md },
});
