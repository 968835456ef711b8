import type { staff as english } from '../en/staff';
import type { Translation } from './translation';

export const staff: Translation<typeof english> = {
  title: 'Staff',
  invite: 'Mag-invite',
  send: 'Ipadala ang invite',
  isKitchen: 'Kusina',
  isKitchenHint:
    'Kita ang lahat ng order at customer, sumasagot ng order, nagpa-pause at nagmamarka ng ubos na',
  isRider: 'Rider',
  isRiderHint: 'Naghahatid. Kung walang Kusina, kita lang ang customer habang dala ang order nito',
  ownerRidesHint: 'Laging makikita ang Delivery sa mga tab mo',
  noJob: 'Kapag parehong naka-off, cash at account lang niya ang mabubuksan niya.',
  question: {
    title: 'Kailangan ba ni {{name}} ang kusina?',
    message:
      'Kita ng rider na ito ang lahat ng customer at nakakasagot siya ng order. Mababago mo ito sa Staff.',
    keep: 'Pati kusina',
    deliveriesOnly: 'Delivery lang',
  },
  owner: 'May-ari',
  invited: 'Na-invite',
  expired: 'Expired ang invite',
  linkTitle: 'Handa na ang invite',
  linkMessage:
    'Ipadala ang link na ito sa {{email}}. Isang beses lang ito gagana, at para lang sa email na iyon.',
  link: 'Invite link',
  mailed: 'Susubukan din namin itong i-email, pero puwedeng matagalan o hindi dumating.',
  share: 'I-share ang link',
  shareMessage: 'Sumali sa {{name}} sa Food Delivery',
  copied: 'Nakopya ang link',
  inviteAgain: 'Gumawa ng bagong link',
  removeTitle: 'Alisin si {{name}}?',
  removeMessage:
    'Mawawalan agad siya ng access, at puwede nang kunin ng ibang rider ang mga delivery niya.',
};
