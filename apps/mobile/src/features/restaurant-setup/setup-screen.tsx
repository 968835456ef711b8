// NOT BUILT YET
export function SetupScreen() {
  return null;
}
