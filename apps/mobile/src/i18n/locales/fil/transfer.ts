import type { transfer as english } from '../en/transfer';
import type { Translation } from './translation';

export const transfer: Translation<typeof english> = {
  title: 'Ipadala ang bayad',
  stepSend: '1. Ipadala ang eksaktong halagang ito',
  stepClaim: '2. Sabihan ang kainan',
  amount: 'Halaga',
  provider: 'Wallet o bangko',
  providerHint: 'Gaya ng GCash, Maya o BPI',
  accountName: 'Account name',
  accountNumber: 'Account number',
  numberAt: '{{provider}} number',
  qr: 'QR code',
  saveQr: 'I-save ang QR code',
  screenshotQr: 'I-screenshot ang QR code na ito.',
  qrHint: 'Sa app ng wallet o bangko mo, piliing mag-upload ng QR code.',
  reference: 'Reference number',
  referenceHint: 'Nasa kumpirmasyon ito ng padala mo.',
  submit: 'Naipadala ko na',
  referenceIs: 'Ref. {{reference}}',
  sentTo: 'Sa {{account}}',
  repeated: 'Nagamit na ang reference',
  demo: 'Sample na account ito. Huwag magpadala, at mag-imbento lang ng reference number.',
  noAccounts:
    'Hindi makatanggap ng padala ang kainang ito ngayon. Bumalik at magbayad na lang ng cash.',
  notFound:
    'Hindi nakita ng kainan ang padala mo. I-check ang reference number nito. Huwag ipadala nang dalawang beses ang pera.',
  sendNothing: 'Huwag nang magpadala ng pera',
  notAwaited:
    'Hindi na naghihintay ng bayad ang order na ito. Kung nakapagpadala ka na, ilagay ang reference number, at hahanapin ito ng may-ari.',
  accountReplaced: 'Pinalitan ng restaurant ang account nito',
  accountWas:
    'Huwag nang magpadala sa {{provider}} {{accountNumber}}. Kung nakapagpadala ka na, ilagay ang reference number niyon.',
  alreadySent: 'Nakapagpadala ka na?',
  sentAnother: 'I-report ang isa pang padala',
  cashTitle: 'Cash na lang ang ibabayad?',
  keepTransfer: 'Ituloy ang padala',
  cashMessage:
    'Magbabayad ka ng {{amount}} na cash. Hahanapin pa rin ng may-ari ang padala mo. Kung dumating ito, ibabawas ito sa order na ito, at ibabalik sa iyo ang anumang nadoble.',
  check: 'I-check ang reference number',
  correct: 'Itama ang reference',
  correctThis: 'Itama ang ref. {{reference}}',
  correctShort: 'Itama',
  sendNew: 'Magpadala ng bago',
  reportedBefore:
    'Na-report mo na ang ref. {{reference}}. Para sa pangalawang padala ang page na ito, kaya itama ang numerong iyon kung mali lang ang pagkaka-type.',
  checkTitle: 'I-check ang reference',
  notAgain: 'Huwag nang ipadala ulit ang pera',
  sendReference: 'Ipadala ang numerong ito',
  next: {
    staff:
      'Ihambing ito sa kumpirmasyon mo. Hahanapin ng staff ang numerong ipapadala mo, kahit pareho pa rin.',
    owner:
      'Ihambing ito sa kumpirmasyon mo. Hahanapin ng may-ari ang numerong ipapadala mo, kahit pareho pa rin.',
    nobody:
      'Nakita na ng kainan ang padalang ito. Record lang ang mababago kapag itinama mo ang numero.',
  },
  sent: {
    staff: 'Hahanapin ng staff ang numerong ito',
    owner: 'Hahanapin ng may-ari ang numerong ito',
    nobody: 'Na-save ang reference',
  },
  earlier: {
    title: 'Nakapagpadala ka na ng {{amount}}',
    message:
      'Hindi pa nare-refund ang padala mo para sa order {{number}}, ref. {{reference}}. Gamitin ito sa order na ito, at huwag nang magpadala.',
    short: 'Cash ang ibabayad mo sa natitirang {{amount}}.',
    over: 'Ibabalik sa iyo ang sobrang {{amount}}.',
    use: 'Gamitin ang padalang iyon',
    otherwise: 'O magpadala ng bago sa ibaba, at ire-refund ang nauna.',
  },
  history: 'Ang pera mo',
  askRefundAccount: 'Ilagay kung saan ire-refund',
  refundAccountTitle: 'Saan ipapadala ang refund?',
  refundGoesTo: 'Refund sa {{provider}} {{accountNumber}}, {{accountName}}',
  payBy: 'Magbayad bago mag-{{time}}, kung hindi ay makakansela ang order.',
};
