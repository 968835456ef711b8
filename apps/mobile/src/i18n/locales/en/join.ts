export const join = {
  title: 'You’re invited',
  signedOut:
    'A restaurant has invited you to its team. Continue with the email address that the invite was sent to.',
  signedIn: 'A restaurant has invited you to its team. You are signed in as {{email}}.',
  accept: 'Join the team',
  haveAccount: 'I already have an account',
  notNow: 'Not now',
} as const;
