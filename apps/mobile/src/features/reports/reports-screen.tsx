// NOT BUILT YET
export function ReportsScreen() {
  return null;
}
