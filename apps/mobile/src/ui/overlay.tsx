import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './backdrop';
import { makeStyles } from './theme';
import { FloatingToasts } from './toasts';
import { radius, space, stroke } from './tokens';
import { useUnfinishedWork } from './unfinished-work';

interface OverlayProps {
  label: string;
  placement: 'bottom' | 'centre';
  maxWidth: number;
  /** Called for Escape, Android's back button and a press outside the panel. */
  onClose: () => void;
  children: ReactNode;
}

/** The dimmed backdrop and the panel that sheets and dialogs share. */
export function Overlay({ label, placement, maxWidth, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Under the alarm's bar a screen has no top inset, but a modal still covers the notch.
  const top = useSafeAreaFrame().y + insets.top;
  const entrance = useEntrance();
  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [space.xxxl, 0] });
  const isAtBottom = placement === 'bottom';
  useUnfinishedWork(true);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.stage, styles[placement], { paddingTop: top + space.xl }]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isAtBottom && [styles.docked, { paddingBottom: insets.bottom }],
              { maxWidth, transform: [{ translateY }] },
            ]}
          >
            {children}
          </Animated.View>
          <FloatingToasts layer="overlay" top={top} />
          {/* Comes last, so that a browser's focus lands in the panel. */}
          <Backdrop onPress={onClose} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function useEntrance() {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  return progress;
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', padding: space.xl },
  panel: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: radius.xl,
    boxShadow: `0 0 0 ${stroke.thin}px ${colors.line}, 0 12px 48px ${colors.shadow}`,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
