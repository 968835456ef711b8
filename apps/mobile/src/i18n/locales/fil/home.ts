import type { home as english } from '../en/home';
import type { Translation } from './translation';

export const home: Translation<typeof english> = {
  search: 'Maghanap ng kainan o pagkain',
  all: 'Lahat',
  demo: 'Kathang-isip na bayan. Kusang sumasagot ang mga kusina, pero ikaw ang sa Kusina sa Kanto.',
  noneTitle: 'Wala pang kainang naghahatid dito.',
  noneMessage: 'Sumubok ng ibang address, o bumalik sa susunod.',
  noMatchTitle: 'Walang nahanap',
  notSearchedTitle: 'Hindi makapaghanap ng pagkain',
  notSearchedMessage:
    'Kailangan nito ng koneksiyon. Kung wala, pangalan at uri lang ng kainan ang nahahanap.',
  showAll: 'Ipakita lahat',
  open: 'Bukas',
  closed: 'Sarado',
  paused: 'Hindi muna tumatanggap ng order',
  opensAt: 'Sarado · magbubukas {{time}}',
  distance: '{{km}} km',
  freeDelivery: 'Libreng delivery',
  busy: 'Busy',
  pausedUntil: 'Naka-pause · balik {{time}}',
  filters: 'I-sort at i-filter',
  sortTitle: 'I-sort ayon sa',
  sort: { distance: 'Malapit', eta: 'Mabilis', fee: 'Murang fee', rating: 'Top rated' },
  favourites: 'Paborito',
  favouriteNamed: 'Paborito: {{name}}',
  favouritesHint: 'I-tap ang puso sa isang kainan para mapunta ito rito.',
  orderAgain: 'Umorder ulit',
  orderAgainNamed: 'Umorder ulit sa {{name}}',
  trackNamed: 'I-track ang order {{number}} sa {{name}}, {{status}}',
};
