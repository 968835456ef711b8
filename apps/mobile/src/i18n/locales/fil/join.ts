import type { join as english } from '../en/join';
import type { Translation } from './translation';

export const join: Translation<typeof english> = {
  title: 'Sumali sa {{name}}',
  isKitchen:
    'Kita mo ang lahat ng order at customer, at puwede kang sumagot ng order, mag-pause at magmarka ng ubos na.',
  isRider:
    'Maghahatid ka, at kita mo ang pangalan, numero at address ng customer habang dala mo ang order niya. Ibinabahagi ang lokasyon mo habang nasa biyahe.',
  signedOut: 'Magpatuloy gamit ang email na pinadalhan ng invite.',
  signedIn: 'Naka-sign in ka bilang {{email}}.',
  memberTitle: 'Kasali ka na sa team ng {{name}}',
  spentTitle: 'Hindi na gumagana ang link na ito',
  spent:
    'Nagamit, binawi o expired na ang invite. Kung nakasali ka na, hindi mo na ito kailangan. Kung hindi pa, humingi ng bago sa may-ari.',
  openApp: 'Buksan ang app',
  accept: 'Sumali sa team',
  haveAccount: 'May account na ako',
  notNow: 'Saka na',
};
