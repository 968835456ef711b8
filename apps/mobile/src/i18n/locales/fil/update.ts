import type { update as english } from '../en/update';
import type { Translation } from './translation';

export const update: Translation<typeof english> = {
  ready: 'May bagong bersyon na.',
  action: 'I-update',
  tooOld: 'I-update ang app para makapagpatuloy',
  kept: 'Nakatabi sa device na ito ang cart mo at ang mga hindi pa naipapadala.',
  install:
    'Kunin ang bagong bersyon kung saan mo ito na-install. Huwag munang i-uninstall: nakatabi sa device na ito ang cart mo at ang mga hindi pa naipapadala.',
};
