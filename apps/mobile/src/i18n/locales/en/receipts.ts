export const receipts = {
  title: 'Receipts to issue',
  issued: 'Issued',
  emptyTitle: 'Every receipt is ticked',
  emptyMessage: 'A delivered order stays here until its receipt is, whatever its date.',
  repeatTitle: 'Receipt {{receiptNumber}} was used before',
  repeat: 'It is on order {{number}} of {{time}}.',
  useAnyway: 'Use it anyway',
  change: 'Change it',
  alsoOn: 'Receipt {{receiptNumber}} is also on another order',
} as const;
