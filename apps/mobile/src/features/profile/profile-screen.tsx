// NOT BUILT YET
export function ProfileScreen() {
  return null;
}
