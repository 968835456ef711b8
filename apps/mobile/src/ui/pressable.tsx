import { useState, type KeyboardEvent, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  Platform,
  type AccessibilityProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSteadyPress } from './steady-press';
import { makeStyles } from './theme';
import { stroke, target } from './tokens';

interface PressableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  onPress: () => void;
  /** What a press would do, where it commits something. Mistaken presses are then ignored. */
  commits?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** react-native-web answers Space only on buttons, but people expect it of every control. */
function pressOnSpace(onPress: () => void) {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

export function Pressable({
  role = 'button',
  onPress,
  commits,
  isDisabled = false,
  style,
  ...props
}: PressableProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const { isSettling, ...press } = useSteadyPress(commits, onPress);
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && !isDisabled;

  return (
    <NativePressable
      {...props}
      {...(needsSpaceKey ? pressOnSpace(press.onPress) : undefined)}
      {...press}
      role={role}
      disabled={isDisabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        !isDisabled && (isHovered || pressed) && styles.washed,
        pressed && styles.pressed,
        isSettling && styles.settling,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: target.normal,
    minWidth: target.normal,
    // The browser draws the ring itself, and only for keyboard focus.
    outlineColor: colors.text,
    outlineOffset: stroke.thick,
  },
  // An inset shadow tints any background and follows any corner.
  washed: { boxShadow: `inset 0 0 0 999px ${colors.touch}` },
  pressed: { opacity: 0.75 },
  settling: { pointerEvents: 'none' },
}));
