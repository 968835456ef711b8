import type { auth as english } from '../en/auth';
import type { Translation } from './translation';

export const auth: Translation<typeof english> = {
  tagline: 'Pagkain mula sa bayan mo, hatid sa pinto mo.',
  signIn: 'Mag-sign in',
  signUp: 'Gumawa ng account',
  toSignUp: 'Bago ka? Gumawa ng account',
  email: 'Email',
  password: 'Password',
  newPassword: 'Bagong password',
  passwordHint: 'Hindi bababa sa 8 character',
  name: 'Pangalan',
  phone: 'Phone number',
  phoneHint: 'Para sa mga tawag tungkol sa order',
  role: 'Ano ang gagawin mo rito?',
  roles: { customer: 'Oorder ako', owner: 'May kainan ako' },
  unreachable: 'Hindi makapag-sign in ngayon',
  firstTry: {
    title: 'Burahin ang unang account?',
    message:
      'Pumasok ang una mong subok, at may account na para sa {{email}}. Burahin ito kung mali ang email na iyon. Alinman ang piliin mo, magpapatuloy ka gamit ang bagong email.',
    delete: 'Burahin',
    keep: 'Huwag burahin',
  },
  forcedOut: 'Na-sign out ka. Mag-sign in ulit para magpatuloy.',
  useCode: 'Gumamit ng email code',
  forgot: 'Nalimutan ang password?',
  codeTitle: 'Mag-sign in gamit ang code',
  codeIntro: 'Mag-e-email kami ng 6-digit code. Hindi kailangan ng password o account.',
  resetIntro: 'Ilagay ang email ng account mo. Magpapadala kami ng code para sa bagong password.',
  resetTitle: 'I-reset ang password mo',
  resetLinkMessage: 'Pumili ng bagong password. Masa-sign out ang iba mong device.',
  resetAction: 'I-save at mag-sign in',
  codeWarning:
    'Kung hindi mo pa nakukumpirma ang email na ito, maaalis ang password nito at masa-sign out ang ibang device kapag nag-sign in ka gamit ang code. Puwede kang gumawa ng bagong password pagkatapos.',
  sendCode: 'Ipadala ang code',
  resendCode: 'Magpadala ng bagong code',
  codeSent: 'Abangan ang 6-digit code sa {{email}}.',
  codeInTerminal: 'Lalabas ito sa terminal ng demo.',
  code: 'Code',
  completeTitle: 'Ilang detalye na lang',
  completeIntro:
    'Naka-sign in ka na. Ilagay ang pangalan at phone number mo para makumpleto ang account.',
  demoTitle: 'Subukan ang sample na bayan',
  demoMessage: 'Kathang-isip lang ito, at walang totoong pera. Mag-tap ng role para makapag-ikot.',
  sample: { customer: 'Customer', owner: 'May-ari', staff: 'Staff', rider: 'Rider' },
  sampleNamed: 'Subukan bilang {{role}}',
};
