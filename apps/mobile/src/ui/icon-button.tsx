import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { buttonInk, useButtonFills, type ButtonVariant } from './button-variants';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { disabledOpacity, radius } from './tokens';

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader says, since there is no text to read. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** For one that removes something. Others can be tapped in quick succession. */
  isCommitting?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'quiet',
  isCommitting,
  ...props
}: IconButtonProps) {
  const fills = useButtonFills();
  return (
    <Pressable
      {...props}
      aria-label={label}
      commits={isCommitting ? label : undefined}
      style={[styles.button, fills[variant], props.isDisabled && styles.disabled]}
    >
      <Icon icon={icon} tone={variant === 'quiet' ? 'default' : buttonInk[variant]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  disabled: { opacity: disabledOpacity },
});
