import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { buttonInk, useButtonFills, type ButtonVariant } from './button-variants';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles, useInk } from './theme';
import { radius, space, target } from './tokens';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'normal' | 'large';
  icon?: LucideIcon;
  /** Shown at the far end, such as a running price. */
  trailing?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Tells apart buttons that share a label, as on a list of orders. */
  'aria-label'?: string;
}

export function Button({
  label,
  variant = 'primary',
  size = 'normal',
  icon,
  trailing,
  isLoading = false,
  isDisabled = false,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const fills = useButtonFills();
  const ink = isDisabled ? 'muted' : buttonInk[variant];
  const spinnerColor = useInk(ink);
  const textVariant = size === 'large' ? 'large' : 'strong';

  return (
    <Pressable
      aria-label={trailing && `${label} ${trailing}`}
      {...props}
      commits={props['aria-label'] ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[size],
        fills[variant],
        Boolean(trailing) && styles.wraps,
        isDisabled && variant !== 'quiet' && fills.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !isLoading && <Icon icon={icon} tone={ink} />}
      <Text variant={textVariant} tone={ink} style={trailing ? styles.leading : styles.centred}>
        {label}
      </Text>
      {trailing ? (
        <Text variant={textVariant} tone={ink} isTabular style={styles.trailing}>
          {trailing}
        </Text>
      ) : null}
    </Pressable>
  );
}

const useStyles = makeStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  normal: { borderRadius: radius.md },
  large: { minHeight: target.large, borderRadius: radius.lg, paddingHorizontal: space.xl },
  // With very large text the price drops to a line of its own.
  wraps: { flexWrap: 'wrap', justifyContent: 'flex-start', alignContent: 'center', rowGap: 0 },
  centred: { textAlign: 'center' },
  leading: { flexGrow: 1 },
  trailing: { flexShrink: 0 },
}));
