import type { settle as english } from '../en/settle';
import type { Translation } from './translation';

export const settle: Translation<typeof english> = {
  title: 'Mga bayad na aayusin',
  emptyTitle: 'Walang aayusin',
  emptyMessage:
    'Dito naghihintay ang mga refund, hindi pa bayad na order at padalang walang nagkumpirma.',
  refundQuestion: 'Nagbayad ng {{amount}} ang customer, pero hindi naihatid ang order: {{reason}}',
  refund: 'I-refund',
  noRefund: 'Walang refund',
  strayQuestion:
    'Minarkahan itong naihatid matapos makansela. Ano ang nangyari sa {{amount}} na cash?',
  moneyQuestion: 'Paano ang {{amount}} na ibinayad?',
  outcome: { 'never-taken': 'Hindi nasingil', returned: 'Ibalik', kept: 'Hindi ibinalik' },
  confirmTitle: 'Order {{number}}: {{answer}}?',
  final: 'Hindi na ito mababago pagkatapos.',
  void: 'I-void ang order',
  voidTitle: 'I-void ang order {{number}}',
  voidReasonHint: 'Ang restaurant mo lang ang makakabasa nito.',
  voidMessage:
    'Maaalis ito sa mga total mo at ililista nang hiwalay sa “Mga report”. Walang mabubura, at hindi na ito mababawi.',
  voided: 'Na-void',
  voidedBecause: 'Na-void: {{reason}}',
  why: {
    'not-received': 'Hindi nakita ng staff ang padalang ito na {{amount}}. Tingnan ulit.',
    unanswered: 'Walang nagkumpirma sa takdang oras ng padalang ito na {{amount}}.',
    overtaken: 'Nag-report ang customer ng padalang {{amount}}, saka nagkansela o lumipat sa cash.',
    late: 'May ini-report na padalang {{amount}} noong hindi na ito hinihintay ng order.',
  },
  noRefundAccount: 'Hindi pa sinasabi ng customer kung saan ipapadala ang refund.',
  recordRefund: 'Itala ang refund',
  noMoney: 'Walang dumating',
  refundTitle: 'Refund para sa order {{number}}',
  accountCorrected: 'Pinalitan ng customer kung saan ipapadala ang refund',
  accountWas:
    'Dati itong {{provider}} {{accountNumber}}. Kung naipadala mo na roon, tawagan muna siya.',
  accountGiven: 'Kung naipadala mo na sa iba, tawagan muna siya.',
  notRecorded: 'Hindi naitala dahil nagbago ang account. Tiyaking sa bago mo ito ipinadala.',
  refundSteps:
    'Ipadala ito mula sa wallet o bangko mo, saka ilagay ang reference number ng padalang iyon.',
  refundReference: 'Reference number ng refund',
  markRefunded: 'Na-refund ko na',
  paidSince:
    'Nabayaran ang order na ito gamit ang ibang reference number. Sabihing dumating lang kung parehong dumating ang dalawang padala.',
  sentTo: 'Sa {{account}} mo',
  arrived: 'Dumating',
  otherAmount: 'Ibang halaga ang dumating',
  findFirst: 'Hanapin muna sa sarili mong wallet ang {{amount}} na may ref. {{reference}}.',
  noMoneyMessage: 'Makikita ito ng customer, at walang ire-refund.',
  arrival: {
    title: 'Padala para sa order {{number}}',
    steps:
      'Hanapin ang ref. {{reference}} sa sarili mong wallet, at ilagay ang halagang nakasulat.',
    asked: 'Hiningi',
    amount: 'Halagang dumating',
    none: 'Itatala na walang perang dumating.',
    pays: 'Ito ang magiging bayad sa order.',
    corrected: 'Susunod dito ang kulang o ire-refund sa order na ito.',
  },
  onRecord: 'Nakatala',
  willBeDue: '{{amount}} ang dapat ibalik sa customer.',
  willBeOwed: 'May kulang pang {{amount}} ang customer.',
  repeat: {
    title: 'Nasa order {{number}} din ang ref. {{reference}}',
    received:
      'Natanggap na ito roon. Huwag itong ibilang o i-refund dito maliban kung dalawang padala ang nasa wallet mo.',
    refunded:
      'Na-refund na ito roon. Huwag itong ibilang o i-refund dito maliban kung dalawang padala ang nasa wallet mo.',
    reported:
      'Wala pang nagkukumpirma nito roon. Sa isang order lang puwedeng ibilang ang isang padala.',
  },
  open: 'Buksan',
  refundCause: {
    lost: 'Dapat ibalik ang {{amount}} dahil hindi natuloy ang order.',
    voided: 'Dapat ibalik ang {{amount}} dahil na-void ang order.',
    overpaid: 'Dapat ibalik ang {{amount}} dahil sobra ang ibinayad ng customer.',
  },
  refundedSoFar: '{{amount}} na ang na-refund.',
  byProvider: 'Ang payment provider ang magre-refund ng {{amount}}. Wala kang kailangang ipadala.',
  refundDue: 'Ire-refund',
  whoPaid: 'Sino ang nagbayad ng refund?',
  whoReturned: 'Sino ang nagbalik ng cash?',
  payer: {
    account: 'Padala mula sa wallet o bangko',
    till: 'Ang kaha',
    pocket: 'Isang rider, sa cash',
    'nobody-yet': 'Wala pa',
  },
  payerHint: {
    till: 'Ibabawas ito sa dapat na laman ng kaha.',
    collector: 'Ibabawas ito sa ire-remit niya.',
    'nobody-yet': 'Maghihintay ito sa “Mga bayad na aayusin” bilang ire-refund.',
  },
  whichRider: 'Sinong rider?',
  whichAccount: 'Mula sa aling account?',
  amountRefunded: 'Halagang ni-refund',
  partHint: 'Palitan kung bahagi lang ang naibigay.',
  restStaysDue: 'May {{amount}} pang ire-refund.',
  dueChanged:
    'Hindi naitala dahil nagbago ang halagang ire-refund. Tiyaking wala pang ibang nag-refund nito.',
  usedBefore: {
    title: 'Nagamit na ang ref. {{reference}}',
    refund: 'Nasa refund ito ng order {{number}}, na itinala noong {{time}}.',
    payment: 'Nasa bayad ito ng order {{number}}, na itinala noong {{time}}.',
  },
  refundRecorded: 'Naitala na ang refund',
  onlineWillBeDue: 'Magiging ire-refund ang {{amount}} na ibinayad online.',
  deliveredAnyway:
    'Nagbayad ng {{amount}} ang customer, at natanggap niya ang pagkain kahit kinansela ang order.',
  refundPart: 'I-refund ang bahagi',
  customerPaid: 'Ibinayad ng customer',
  amountKept: 'Halagang hindi ibabalik',
  refundRest: 'I-refund ang natitira',
  cashTaken: 'Cash na nasingil',
  leftUnpaid: 'Naihatid ito nang may {{amount}} pang hindi bayad.',
  unpaid: 'Hindi pa bayad',
  collected: 'Nasingil ko na',
  collectTitle: 'Cash para sa order {{number}}',
  writeOff: 'Huwag nang singilin',
  report: 'Iniulat ni {{name}} na naihatid niya ito. Wala pang sumasagot.',
  reportWithCash:
    'Iniulat ni {{name}} na naihatid niya ito at nakasingil ng {{amount}}. Wala pang sumasagot.',
  answer: 'Sagutin',
  correctAmount: 'Itama ang halaga ng padala',
  correctTransfer: 'Itama ang halaga ng ref. {{reference}}',
};
