export const paymentAccounts = {
  title: 'Ways to be paid',
  add: 'Add a way to be paid',
  edit: 'Edit account',
  kind: { wallet: 'E-wallet', bank: 'Bank' },
  emptyTitle: 'You take cash only',
  emptyMessage:
    'Add your e-wallet or bank account, and customers can pay you directly, with no commission.',
  pending: 'Waiting for approval',
  pendingMessage:
    'Customers can pay only in cash until whoever runs this server has approved your restaurant for transfers.',
  approved: 'Transfers are on',
  approvedMessage: 'Each one rings on your board, to be checked against your wallet.',
  testServer:
    'This server uses test payments, which move no money. These accounts are not shown to customers.',
  changed:
    'Not saved: this account was changed or removed meanwhile. Save again to add yours beside the others.',
  alreadyGone: 'This account has already been changed or removed. Close this to see the list.',
  proof: 'This decides where your customers’ money goes, so confirm that it is you.',
  passwordNeeded: 'Enter your own password at the end of this form.',
} as const;
