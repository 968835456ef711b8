export const settle = {
  title: 'Payments to settle',
  emptyTitle: 'Nothing to settle',
  emptyMessage: 'Money that belongs to no sale waits here until you say what became of it.',
  refundQuestion: 'The customer paid {{amount}}, and the delivery failed: {{reason}}',
  refund: 'Refund it',
  noRefund: 'No refund',
  strayQuestion:
    'It was marked delivered after it had been cancelled. What became of the {{amount}} in cash?',
  moneyQuestion: 'What became of the {{amount}}?',
  outcome: { 'never-taken': 'Never taken', returned: 'Returned', kept: 'Kept' },
  confirmTitle: 'Order {{number}}: {{answer}}?',
  final: 'This can’t be changed afterwards.',
  void: 'Void this order',
  voidTitle: 'Void order {{number}}',
  voidReasonHint: 'Only your restaurant will read this.',
  voidMessage:
    'It leaves your totals and is listed apart in Reports. Nothing is deleted, and this can’t be undone.',
  voided: 'Voided',
  voidedBecause: 'Voided: {{reason}}',
  why: {
    'not-received': 'Staff couldn’t find this transfer of {{amount}}. Look once more.',
    unanswered: 'Nobody confirmed this transfer of {{amount}} in time.',
    overtaken: 'The customer claimed a transfer of {{amount}}, then cancelled or switched to cash.',
    late: 'A transfer of {{amount}} was claimed after the order stopped waiting for it.',
    'refund-due': '{{amount}} was received for an order that did not go ahead.',
  },
  paidSince:
    'This order was then paid under another reference. Refund only if both transfers arrived.',
  noRefundAccount: 'The customer hasn’t said where a refund should go.',
  recordRefund: 'Record refund',
  noMoney: 'No money arrived',
  refundTitle: 'Refund for order {{number}}',
  accountCorrected: 'The customer has changed where the refund goes',
  accountWas:
    'It was {{provider}} {{accountNumber}}. If you have already sent it there, call them first.',
  accountGiven: 'If you have already sent it somewhere else, call them first.',
  notRecorded:
    'Not recorded, because the account has changed. Check that you sent it to the new one.',
  refundSteps: 'Send it from your wallet or bank, then enter that transfer’s reference number.',
  refundReference: 'Refund’s reference number',
  markRefunded: 'Mark as refunded',
  checkFirst:
    'Nobody has confirmed this transfer. Find ref. {{reference}} in your own wallet before you send anything.',
} as const;
