import type { staff as english } from '../en/staff';
import type { Translation } from './translation';

export const staff: Translation<typeof english> = {
  title: 'Staff',
  invite: 'Mag-invite',
  send: 'Ipadala ang invite',
  isRider: 'Rider',
  isRiderHint: 'Puwedeng maghatid at magbahagi ng lokasyon niya',
  owner: 'May-ari',
  invited: 'Na-invite',
  expired: 'Expired ang invite',
  linkTitle: 'Handa na ang invite',
  linkMessage:
    'Ipadala ang link na ito sa {{email}}. Isang beses lang ito gagana, at para lang sa email na iyon.',
  link: 'Invite link',
  mailed: 'Ipinadala rin namin ito sa email.',
  share: 'I-share ang link',
  shareMessage: 'Sumali sa {{name}} sa Food Delivery',
  copied: 'Nakopya ang link',
  inviteAgain: 'Gumawa ng bagong link',
  removeTitle: 'Alisin si {{name}}?',
  removeMessage:
    'Mawawalan agad siya ng access, at puwede nang kunin ng ibang rider ang mga delivery niya.',
};
