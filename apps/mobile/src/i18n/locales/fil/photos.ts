import type { photos as english } from '../en/photos';
import type { Translation } from './translation';

export const photos: Translation<typeof english> = {
  add: 'Dagdag litrato',
  replace: 'Palitan',
  named: '{{action}}: {{label}}',
  denied:
    'Walang pahintulot ang app na buksan ang mga litrato mo. Payagan ito sa settings ng phone mo.',
  unreadable: 'Hindi mabasa bilang litrato ang file na iyan.',
};
