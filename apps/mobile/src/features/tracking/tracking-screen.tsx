// NOT BUILT YET
export function TrackingScreen() {
  return null;
}
