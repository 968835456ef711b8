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
  voidMessage:
    'It leaves your totals and is listed apart in Reports. Nothing is deleted, and this can’t be undone.',
  voided: 'Voided',
  voidedBecause: 'Voided: {{reason}}',
} as const;
