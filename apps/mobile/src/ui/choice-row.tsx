import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from './pressable';
import { Subtitled } from './subtitled';
import { Text } from './text';
import { disabledOpacity, radius, space } from './tokens';

export interface ChoiceProps {
  label: string;
  hint?: string;
  /** Shown at the far end, such as an extra price. */
  trailing?: string;
  isDisabled?: boolean;
}

interface ChoiceRowProps extends ChoiceProps {
  role: 'checkbox' | 'radio' | 'switch';
  mark: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

/** What checkboxes, radios and switch rows share: the whole row is the control. */
export function ChoiceRow({ label, hint, trailing, mark, isChecked, ...props }: ChoiceRowProps) {
  const isMarkLast = props.role === 'switch';
  return (
    <Pressable
      {...props}
      aria-checked={isChecked}
      // A switch acts at once, while a checkbox or a radio waits for its form's button.
      commits={props.role === 'switch' ? `${label} ${String(isChecked)}` : undefined}
      style={[styles.row, props.isDisabled && styles.disabled]}
    >
      {!isMarkLast && mark}
      <Subtitled subtitle={hint}>
        <Text>{label}</Text>
      </Subtitled>
      {trailing ? (
        <Text variant="small" tone="muted" isTabular>
          {trailing}
        </Text>
      ) : null}
      {isMarkLast && mark}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    // The pressed tint reaches past the text, which stays in line with its neighbours.
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
  disabled: { opacity: disabledOpacity },
});
