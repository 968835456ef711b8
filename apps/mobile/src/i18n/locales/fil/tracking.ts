import type { tracking as english } from '../en/tracking';
import type { Translation } from './translation';

export const tracking: Translation<typeof english> = {
  title: 'Ang order mo',
  number: 'Order {{number}}',
  unpaid: 'Hinihintay ang bayad',
  claimed: 'Tinitingnan ang bayad',
  detail: {
    unpaid: 'Makikita ng kainan ang order mo kapag bayad na ito.',
    claimed: 'Hinahanap ng kainan ang padala mo.',
    placed: 'Hinihintay na tanggapin ito ng kainan.',
    accepted: 'Nasa kusina na ang order mo.',
    preparing: 'Niluluto na ang pagkain mo.',
    ready: 'Nakabalot na ang pagkain mo at hinihintay na lang ang rider.',
    out: 'Papunta na ang pagkain mo.',
    delivered: 'Kain na!',
  },
  outWithRider: 'Papunta na si {{name}} dala ang pagkain mo.',
  rejected: 'Hindi matanggap ng kainan ang order na ito: {{reason}}',
  cancelled: {
    customer: 'Kinansela mo ang order na ito.',
    unanswered: 'Hindi nakasagot ang kainan sa takdang oras, kaya kinansela ang order.',
    unpaid: 'Hindi ito nabayaran sa takdang oras, kaya kinansela ang order.',
    unconfirmed:
      'Hindi nakumpirma ng kainan ang padala mo sa takdang oras, kaya kinansela ang order.',
    restaurant: 'Kinailangang kanselahin ng kainan ang order na ito: {{reason}}',
    'failed-delivery': 'Hindi naihatid ang order na ito: {{reason}}',
  },
  cancelsAt: {
    unpaid: 'Makakansela ito nang {{time}} kung hindi pa rin bayad.',
    claimed:
      'Kung walang sagot pagdating ng {{time}}, makakansela ang order, at kailangang ibalik ng kainan ang ipinadala mo.',
    placed: 'Makakansela ito nang {{time}} kung walang sagot.',
  },
  voided: 'Na-void ng kainan ang order na ito.',
  delayed: 'Kailangan ng kusina ng dagdag na {{count}} min sa una nitong sinabi.',
  arrival: 'Tantiyang dating',
  arrivalIn: 'mga {{count}} min na lang',
  arrivalLate: 'malapit na',
  arrivalUnknown: 'Mas matagal kaysa sa inaasahan',
  money: {
    cashReady: 'Maghanda ng {{amount}} na cash.',
    restInCash:
      'Kulang sa total ang dumating. Bayaran nang cash ang natitirang {{amount}} pagkakuha ng pagkain.',
    leftUnpaid: 'Hindi pa bayad ang {{amount}} ng order na ito.',
    reported:
      'Naihatid na raw ng rider ang order na ito, at kinukumpirma ito ng kainan. Huwag itong bayaran nang dalawang beses.',
    undecided: 'Ang may-ari ang magpapasya kung ire-refund ang ibinayad mo.',
    loose:
      'Hahanapin ng may-ari ang padala mo. Kung dumating ito, ibabawas ito sa order na ito, at ibabalik sa iyo ang anumang sobra.',
    looseRefund: 'Hahanapin ng may-ari ang padala mo, at ire-refund ito kung dumating.',
    refundDue: 'May {{amount}} na dapat ibalik sa iyo ang kainan, at hindi pa ito naipapadala.',
    refunding: 'Nire-refund na sa iyo ang {{amount}}.',
    refunded: 'Na-refund na sa iyo ang {{amount}}.',
    testRefunded: 'Na-refund na ang test na bayad mong {{amount}}.',
  },
  map: 'Mapa ng delivery mo',
  deliveringTo: 'Ihahatid sa {{address}}',
  riderMarker: 'Rider',
  homeMarker: 'Delivery address',
  noRiderPosition: 'Hindi ibinabahagi ngayon ang lokasyon ng rider.',
  riderSeen: 'Huling nakita ang rider {{count}} min na ang nakaraan',
  progress: 'Takbo ng order',
  cancel: 'Kanselahin ang order',
  cancelTitle: 'Kanselahin ang order na ito?',
  cancelMessage: {
    none: 'Puwede kang magkansela hangga’t hindi pa ito tinatanggap ng kainan.',
    unreported:
      'Kung naipadala mo na ang pera, i-report ang reference number nito sa order na ito pagkatapos para maibalik sa iyo.',
    reported:
      'Hahanapin ng may-ari ang padala mo, at ire-refund ito kung dumating. O gamitin ito sa susunod mong order doon.',
    received: 'Ire-refund ng kainan ang {{amount}} mo. O gamitin ito sa susunod mong order doon.',
    paid: 'Ire-refund ang {{amount}} na ibinayad mo.',
  },
  cancelConfirm: 'Oo, kanselahin',
  keep: 'Ituloy ang order',
  tooLateToCancel: 'Huli na para magkansela rito. Pakitawagan ang kainan.',
  pay: 'Magbayad na',
  payAgain: 'Subukan ulit',
  payCash: 'Cash na lang',
  paymentFailed: 'Hindi pumasok ang bayad. Subukan ulit, o mag-cash on delivery.',
};
