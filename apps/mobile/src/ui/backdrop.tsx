import { useLayoutEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { unsettleControls, useSteadyPress } from './steady-press';

/** All around a sheet or a dialog. The second half of a double tap neither closes it nor reaches what it covered. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const { isSettling, ...press } = useSteadyPress('close', onPress);
  useLayoutEffect(() => unsettleControls, []);
  return (
    <Pressable
      {...press}
      aria-hidden
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, isSettling && styles.settling]}
    />
  );
}

const styles = StyleSheet.create({ settling: { pointerEvents: 'none' } });
