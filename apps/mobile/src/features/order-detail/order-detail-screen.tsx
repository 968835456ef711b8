// NOT BUILT YET
export function OrderDetailScreen() {
  return null;
}
