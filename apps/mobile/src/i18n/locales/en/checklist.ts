export const checklist = {
  title: 'Get ready for your first order',
  progress: '{{done}} of {{total}} steps done',
  step: {
    menu: 'Add your menu',
    hours: 'Check your hours',
    payment: 'Choose how to be paid',
    staff: 'Invite staff and riders',
    share: 'Share your link',
  },
  hint: {
    menu: 'From a spreadsheet or your POS',
    hours: 'And any holidays',
    payment: 'Cash works already; add an e-wallet if you like',
    staff: 'You can also cook and deliver yourself',
    share: 'On Facebook, or as a poster at your counter',
  },
  typeMenu: 'No file? Type your dishes in',
  then: 'Then keep the Orders tab open. A new order rings there.',
} as const;
