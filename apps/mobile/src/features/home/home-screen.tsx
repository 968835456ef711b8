// NOT BUILT YET
export function HomeScreen() {
  return null;
}
