export const blocks = {
  block: 'Block this customer',
  title: 'Block {{name}}?',
  message:
    'They can’t order from your restaurant until you unblock them. Orders they have already placed go on.',
  confirm: 'Block',
  ownerOnly: 'Only the owner can block a customer.',
  isBlocked: 'This customer is blocked.',
  unblock: 'Unblock',
  unblockNamed: 'Unblock {{name}}',
  listTitle: 'Blocked customers',
  since: 'Since {{date}}',
  emptyTitle: 'Nobody is blocked',
  emptyMessage: 'To block a prank customer, open one of their orders.',
} as const;
