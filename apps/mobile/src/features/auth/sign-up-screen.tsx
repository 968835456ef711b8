// NOT BUILT YET
export function SignUpScreen() {
  return null;
}
