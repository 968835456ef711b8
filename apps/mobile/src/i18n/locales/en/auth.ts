export const auth = {
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
  unreachable: 'Can’t sign in right now',
} as const;
