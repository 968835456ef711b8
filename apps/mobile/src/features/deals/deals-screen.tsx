// NOT BUILT YET
export function DealsScreen() {
  return null;
}
