// NOT BUILT YET
export function DeliveriesScreen() {
  return null;
}
