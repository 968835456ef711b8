// NOT BUILT YET
export function MenuScreen() {
  return null;
}
