// NOT BUILT YET
export function AddressEditScreen() {
  return null;
}
