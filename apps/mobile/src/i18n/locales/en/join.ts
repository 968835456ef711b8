export const join = {
  title: 'Join {{name}}',
  isKitchen: 'You see every order and its customer, answer orders, pause and mark dishes sold out.',
  isRider:
    'You take deliveries, and see a customer’s name, phone and address while you carry their order. Your location is shared while you ride.',
  signedOut: 'Continue with the email address that the invite was sent to.',
  signedIn: 'You are signed in as {{email}}.',
  memberTitle: 'You are already on the team at {{name}}',
  spentTitle: 'This link no longer works',
  spent:
    'The invite was used, was withdrawn or has expired. If you have joined already, you don’t need it. Otherwise ask the owner for a new one.',
  openApp: 'Open the app',
  accept: 'Join the team',
  haveAccount: 'I already have an account',
  notNow: 'Not now',
} as const;
