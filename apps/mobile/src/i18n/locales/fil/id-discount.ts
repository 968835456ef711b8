import type { idDiscount as english } from '../en/id-discount';
import type { Translation } from './translation';

export const idDiscount: Translation<typeof english> = {
  title: 'Senior citizen o PWD discount',
  kind: 'Uri ng ID',
  type: { senior: 'Senior citizen', pwd: 'PWD' },
  name: 'Pangalan sa ID',
  number: 'ID number',
  portions: 'Ano ang kakainin niya?',
  portionsHint: 'Sariling serving lang niya ang may discount.',
  portionsOf: 'serving niya ng {{name}}',
  sharedBy: 'Ilan ang maghahati',
  sharersOf: 'maghahati sa {{name}}',
  markPortions: 'Pumili ng kahit isang serving.',
  consent:
    'Pumapayag ang may-ari ng ID na makita ng kainang ito ang mga detalyeng ito, at manatili ang mga ito sa order na ito hanggang burahin ko ang account ko.',
  remove: 'Alisin ang discount at ID',
  terms:
    'Ipakita ang ID pagkuha ng pagkain. Kung wala ito, buong presyo ang babayaran mo; kung bayad na ang order, cash ang ibabayad sa kulang.',
  codeIsBetter:
    'Mas tipid ang promo code mo, kaya iyon ang gagamitin at hindi ipapadala ang mga detalye ng ID.',
  codeUnused: 'Sa susunod mo na gamitin ang {{code}}: mas tipid ang senior o PWD discount.',
  haveIdReady: 'Ihanda ang senior citizen o PWD ID.',
  vatRemoved: 'Inalis na VAT',
  amountOff: 'Senior/PWD 20%',
  check: {
    pending: 'Humiling ng {{type}} discount',
    confirmed: 'Na-check ang {{type}} ID',
    missing: 'Walang {{type}} ID: buong presyo',
  },
  portion: '{{qty}} sa {{ordered}}× {{name}}',
  sharedPortion: '{{qty}} sa {{ordered}}× {{name}}, {{sharedBy}} ang maghahati',
  checkTitle: 'I-check ang ID para sa order {{number}}',
  shown: 'Tugma ang ID',
  notShown: 'Walang ID',
  checkAgain: 'Nahanap na ang ID',
  nameUnknown: 'Hindi pa na-load ang pangalan. Tiyaking ang may-ari ng ID ay nasa pinto.',
  withoutId: 'Kapag walang ID, buong presyo ang order at {{amount}} ang sisingiling cash.',
  reportTitle: 'Mga senior at PWD discount',
  exportLog: 'I-export ang log',
  use: 'Gamitin ang ID',
};
