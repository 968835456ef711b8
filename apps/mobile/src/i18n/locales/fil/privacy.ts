import type { privacy as english } from '../en/privacy';
import type { Translation } from './translation';

export const privacy: Translation<typeof english> = {
  title: 'Paunawa sa privacy',
  download: 'I-download ang data ko',
  signedInAs: 'Naka-sign in ka bilang {{email}}.',
  signInToDelete: 'Mag-sign in para burahin ang account',
  operator:
    'Ang nagpapatakbo ng serbisyong ito ay {{operator}}. Nasa server nila ang data mo, at sila ang may pananagutan dito.',
  noOperator:
    'Isang taga-lugar ninyo ang nagpapatakbo ng serbisyong ito, sa sarili niyang server. Hindi niya inilagay rito ang pangalan niya; magtanong sa kainang inoorderan mo.',
  kept: {
    title: 'Ano ang itinatago',
    text: 'Ang pangalan, email, phone number at mga naka-save mong address; ang mga order, bilin, rating at paborito mo; ang mga reference number ng mga padala mo, at anumang account na ibibigay mo para sa refund. Ginagamit ang mga ito para maasikaso ang mga order mo, at wala nang iba. Walang ads at walang tracker.',
  },
  seen: {
    title: 'Sino ang nakakakita',
    text: 'Nakikita ng may-ari, staff at mga rider ng kainan ang pangalan, phone number, address at order mo kapag umorder ka sa kanila. Average na rating lang ng kainan ang nakikita ng ibang customer. May access sa lahat ng data ng server ang nagpapatakbo nito.',
  },
  location: {
    title: 'Lokasyon',
    text: 'Kinukuha lang ang lokasyon mo para mailagay ang pin ng address mo. Ibinabahagi sa customer at sa kainan ang lokasyon ng rider habang inihahatid ang order, at binubura ito pagkatapos.',
  },
  ids: {
    title: 'Mga senior citizen at PWD ID',
    text: 'Itinatago kasama ng order ang pangalan at numerong ibinigay mo para sa discount, para sa mga record ng kainang iyon, hanggang burahin mo ang account mo. Hindi kinukunan ng litrato ang ID.',
  },
  outside: {
    title: 'Iba pang serbisyo',
    text: 'Kung ini-on ang mga ito ng nagpapatakbo ng server, isang email provider ang naghahatid ng email sa iyo, ang Expo at ang Apple o Google ang naghahatid ng mga notification, at ang TomTom ang nagbibigay ng mapa sa pamamagitan ng server na ito.',
  },
  howLong: {
    title: 'Gaano katagal',
    text: 'Hanggang burahin mo ang account mo. Pagkatapos, mananatili sa mga kainan ang mga halaga, item at reference number ng padala ng mga nakaraang order, nang walang anumang tumutukoy sa iyo. Itatago ang ibinigay mong account para sa refund hanggang maipadala ang refund na iyon. May mga lumang kopya sa mga backup ng nagpapatakbo ng server hanggang mapalitan ang mga ito.',
  },
  rights: {
    title: 'Mga puwede mong gawin',
    text: 'Sa Profile, puwede mong itama ang mga detalye mo, i-download ang data mo at burahin ang account mo.',
  },
};
