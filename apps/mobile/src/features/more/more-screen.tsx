// NOT BUILT YET
export function MoreScreen() {
  return null;
}
