import type { settle as english } from '../en/settle';
import type { Translation } from './translation';

export const settle: Translation<typeof english> = {
  title: 'Mga bayad na aayusin',
  emptyTitle: 'Walang aayusin',
  emptyMessage:
    'Nandito ang perang hindi kabilang sa anumang benta hanggang sabihin mo kung ano ang nangyari dito.',
  refundQuestion: 'Nagbayad ng {{amount}} ang customer, pero hindi naihatid ang order: {{reason}}',
  refund: 'I-refund',
  noRefund: 'Walang refund',
  strayQuestion:
    'Minarkahan itong naihatid matapos makansela. Ano ang nangyari sa {{amount}} na cash?',
  moneyQuestion: 'Ano ang nangyari sa {{amount}}?',
  outcome: { 'never-taken': 'Hindi nasingil', returned: 'Ibinalik', kept: 'Hindi ibinalik' },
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
    'refund-due': 'May natanggap na {{amount}} para sa order na hindi natuloy.',
  },
  paidSince:
    'Nabayaran pagkatapos ang order na ito gamit ang ibang reference number. Mag-refund lang kung parehong dumating ang dalawang padala.',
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
  checkFirst:
    'Wala pang nagkukumpirma ng padalang ito. Hanapin muna ang ref. {{reference}} sa sarili mong wallet bago ka magpadala.',
};
