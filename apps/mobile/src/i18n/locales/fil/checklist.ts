import type { checklist as english } from '../en/checklist';
import type { Translation } from './translation';

export const checklist: Translation<typeof english> = {
  title: 'Maghanda para sa unang order mo',
  progress: '{{done}} sa {{total}} hakbang ang tapos na',
  step: {
    menu: 'Ilagay ang menu mo',
    hours: 'I-check ang oras ng bukas',
    payment: 'Piliin kung paano ka babayaran',
    staff: 'Mag-invite ng staff at rider',
    share: 'I-share ang link mo',
  },
  hint: {
    menu: 'Mula sa spreadsheet o sa POS mo',
    hours: 'Pati ang mga holiday',
    payment: 'Puwede na ang cash; magdagdag ng e-wallet kung gusto mo',
    staff: 'Puwede ring ikaw ang magluto at maghatid',
    share: 'Sa Facebook, o bilang poster sa counter mo',
  },
  typeMenu: 'Walang file? I-type ang mga item',
  then: 'Pagkatapos, iwang bukas ang tab na “Mga order”. Doon tutunog ang bagong order.',
};
