import type { join as english } from '../en/join';
import type { Translation } from './translation';

export const join: Translation<typeof english> = {
  title: 'May invite ka',
  signedOut:
    'May kainang nag-invite sa iyo sa team nila. Magpatuloy gamit ang email na pinadalhan ng invite.',
  signedIn: 'May kainang nag-invite sa iyo sa team nila. Naka-sign in ka bilang {{email}}.',
  accept: 'Sumali sa team',
  haveAccount: 'May account na ako',
  notNow: 'Saka na',
};
