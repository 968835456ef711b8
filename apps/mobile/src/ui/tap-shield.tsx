import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const SHIELD_MS = 400;

const useShield = create(() => ({ isUp: false }));

/** Swallows taps for a moment, so that a double tap cannot land on what slid under the finger. */
export function ignoreDoubleTap(): void {
  useShield.setState({ isUp: true });
  setTimeout(() => useShield.setState({ isUp: false }), SHIELD_MS);
}

export function TapShield() {
  const isUp = useShield((state) => state.isUp);
  return isUp ? (
    <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  ) : null;
}
