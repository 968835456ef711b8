export const transfer = {
  title: 'Pay by transfer',
  stepSend: '1. Send this exact amount',
  stepClaim: '2. Tell the restaurant',
  amount: 'Amount',
  provider: 'Wallet or bank',
  providerHint: 'Such as GCash, Maya or BPI',
  accountName: 'Account name',
  accountNumber: 'Account number',
  numberAt: '{{provider}} number',
  qr: 'QR code',
  saveQr: 'Save QR code',
  screenshotQr: 'Take a screenshot of this QR code.',
  qrHint: 'In your wallet or bank app, choose to upload a QR code.',
  reference: 'Reference number',
  referenceHint: 'It is on your transfer’s confirmation.',
  submit: 'I’ve sent it',
  referenceIs: 'Ref. {{reference}}',
  sentTo: 'To {{account}}',
  repeated: 'Reference used before',
  demo: 'This is a sample account. Send nothing, and make up a reference number.',
  noAccounts: 'This restaurant can’t take transfers right now. Go back and pay cash instead.',
  notFound:
    'The restaurant couldn’t find your transfer. Check its reference number. Don’t send the money twice.',
  sendNothing: 'Don’t send any money now',
  notAwaited:
    'This order is no longer waiting for payment. If you already sent it, enter the reference number, and the owner will look for it.',
  accountReplaced: 'The restaurant has changed its account',
  accountWas:
    'Send nothing to {{provider}} {{accountNumber}}. If you already have, enter that reference number.',
  alreadySent: 'Already sent the money?',
  sentAnother: 'Report another transfer',
  cashTitle: 'Pay cash instead?',
  keepTransfer: 'Keep the transfer',
  cashMessage:
    'You will pay {{amount}} in cash. The owner will still look for your transfer. If it arrived, it counts towards this order, and anything that you paid twice comes back to you.',
  check: 'Check the reference number',
  correct: 'Correct the reference',
  correctThis: 'Correct ref. {{reference}}',
  correctShort: 'Correct it',
  sendNew: 'Send a new transfer',
  reportedBefore:
    'You have reported ref. {{reference}}. This page is for a second transfer, so correct that number if it was mistyped.',
  checkTitle: 'Check the reference',
  notAgain: 'Don’t send the money again',
  sendReference: 'Send this number',
  next: {
    staff:
      'Compare this with your confirmation. Staff will look for the number that you send, even if it is the same.',
    owner:
      'Compare this with your confirmation. The owner will look for the number that you send, even if it is the same.',
    nobody:
      'The restaurant has found this transfer. Correcting its number changes only the record.',
  },
  sent: {
    staff: 'Staff will look for this number',
    owner: 'The owner will look for this number',
    nobody: 'Reference saved',
  },
  earlier: {
    title: 'You already sent {{amount}}',
    message:
      'Your transfer for order {{number}}, ref. {{reference}}, has not been refunded. Use it for this order, and send nothing.',
    short: 'You would pay the other {{amount}} in cash.',
    over: 'The extra {{amount}} would come back to you.',
    use: 'Use that transfer',
    otherwise: 'Or send a new transfer below, and the earlier one is refunded.',
  },
  history: 'Your money',
  askRefundAccount: 'Say where to send a refund',
  refundAccountTitle: 'Where should a refund go?',
  refundGoesTo: 'Refund to {{provider}} {{accountNumber}}, {{accountName}}',
  payBy: 'Pay by {{time}}, or the order is cancelled.',
} as const;
