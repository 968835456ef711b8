import type { rider as english } from '../en/rider';
import type { Translation } from './translation';

export const rider: Translation<typeof english> = {
  title: 'Mga delivery',
  emptyTitle: 'Wala kang delivery ngayon',
  emptyMessage:
    'Dito lalabas ang mga order na ibinigay sa iyo, at ang mga handa na pero wala pang rider.',
  pickUpAt: 'Kunin sa {{name}}, {{address}}',
  toArea: 'Papuntang {{area}}',
  addressOnceTaken: 'Lalabas ang address kapag kinuha mo na ito.',
  addressComing: 'Kinukuha ang address…',
  noAddressYet: 'Walang signal, kaya hindi ma-load ang address. Hingin ito sa kusina bago umalis.',
  callKitchen: 'Tawagan ang kusina',
  collect: 'Sisingiling cash',
  short: '{{amount}} ang sinabing ibabayad ng customer. Kulang ito ng {{short}}.',
  collectNothing: 'Bayad na. Walang sisingilin.',
  navigate: 'Direksyon',
  cannotNavigate: 'Walang mabuksang app ng mapa',
  start: 'Ihatid na',
  delivered: 'Naihatid na',
  take: 'Kunin ang order',
  inKitchen: 'Nasa kusina pa',
  sharing: 'Kita ng customer ang lokasyon mo hanggang maihatid mo ang order.',
  keepOpen: 'Iwang bukas ito para makita ang lokasyon mo.',
  coarse:
    'Tantiya lang ng lokasyon mo ang kita ng customer. I-on ang Precise location para sa app na ito sa settings ng phone mo.',
  denied:
    'Naka-off ang lokasyon, kaya hindi ka kita ng customer sa mapa. Puwede ka pa ring maghatid.',
  unavailable:
    'Hindi makita ang lokasyon mo, kaya hindi ka kita ng customer sa mapa. Puwede ka pa ring maghatid.',
  soundOff: 'Naka-off ang tunog, kaya hindi mo maririnig ang abiso sa mga delivery mo.',
  noticeTitle: 'Naghahatid ng order',
  couldNotDeliver: 'Hindi naihatid',
  places: 'Mga pinapasukan mo',
  noJob: 'In-off ng may-ari ang Kusina at Rider para sa iyo',
  reported: {
    title: 'Order {{number}}: kukumpirmahin ng kusina ang paghatid mo',
    message: 'Nagbago na ang order bago dumating ang Naihatid na mo.',
    cash: 'Nakatala sa iyo ang {{amount}} na nasingil mo.',
    anyCash: 'Nakatala sa iyo ang anumang cash na nasingil mo.',
    ridersCash: 'Nakatala sa rider ang {{amount}} nito.',
  },
  cashUnrecorded: 'Kung nasingil mo ang {{amount}} nito, sabihin sa may-ari.',
  reportedByOther: 'May nag-report na naihatid na ang order na ito',
  askFirst: 'Magtanong muna sa kusina bago ito iabot o maningil.',
  reportedNews_one: 'Baka naihatid na ang order {{numbers}}.',
  reportedNews_other: 'Baka naihatid na ang order {{numbers}}.',
  withdrawnNews_one: 'Hindi na ikaw ang maghahatid ng order {{numbers}}.',
  withdrawnNews_other: 'Hindi na ikaw ang maghahatid ng order {{numbers}}.',
  assignedNews_one: 'Ikaw ang maghahatid ng order {{numbers}}.',
  assignedNews_other: 'Ikaw ang maghahatid ng order {{numbers}}.',
};
