import type { profile as english } from '../en/profile';
import type { Translation } from './translation';

export const profile: Translation<typeof english> = {
  title: 'Profile',
  account: 'Account',
  edit: 'Pangalan at phone number',
  confirmEmail: 'Kumpirmahin ang email mo',
  confirm: 'Kumpirmahin',
  emailConfirmed: 'Kumpirmado na ang email',
  changePassword: 'Palitan ang password',
  setPassword: 'Gumawa ng password',
  currentPassword: 'Kasalukuyang password',
  passwordSaved: 'Na-save ang password',
  toKitchen: 'Pumunta sa {{name}}',
  openRestaurant: 'Magbukas ng kainan',
  signOut: 'Mag-sign out',
  signOutAnyway: 'Mag-sign out pa rin',
  unsentTitle: 'Mag-sign out kahit mawawala ang mga hindi pa naipadala?',
  unsent_one: '{{count}} pagbabago ang hindi pa nakakarating sa server at mawawala.',
  unsent_other: '{{count}} pagbabago ang hindi pa nakakarating sa server at mawawala.',
  delete: 'Burahin ang account',
  deleteMessage:
    'Tuluyang mabubura ang pangalan, phone number, mga address, mga bilin at detalye ng ID mo. Mananatili sa mga kainan ang halaga ng mga nakaraang order, nang walang anumang tumutukoy sa iyo. Itatago ang ibinigay mong account para sa refund hanggang maipadala ang refund na iyon.',
  deleteOwner: 'Magsasara ang kainan mo, at mawawalan ng access ang staff nito.',
  deleteConfirm: 'Burahin ang account ko',
  deleted: 'Nabura na ang account mo',
  notice:
    'Nagtatala ng mga order ang Food Delivery. Hindi ito accredited na POS, at hindi ito nag-iisyu ng official receipt.',
  language: 'Wika',
  deviceLanguage: 'Kapareho ng device',
};
