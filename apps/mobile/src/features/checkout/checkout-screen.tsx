// NOT BUILT YET
export function CheckoutScreen() {
  return null;
}
