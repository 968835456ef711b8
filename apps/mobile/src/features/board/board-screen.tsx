// NOT BUILT YET
export function BoardScreen() {
  return null;
}
