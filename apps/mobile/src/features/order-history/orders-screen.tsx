// NOT BUILT YET
export function OrdersScreen() {
  return null;
}
