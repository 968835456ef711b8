// NOT BUILT YET
export function AccountScreen() {
  return null;
}
