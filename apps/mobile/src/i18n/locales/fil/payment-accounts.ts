import type { paymentAccounts as english } from '../en/payment-accounts';
import type { Translation } from './translation';

export const paymentAccounts: Translation<typeof english> = {
  title: 'Mga paraan ng bayad',
  add: 'Dagdag paraan ng bayad',
  edit: 'I-edit ang account',
  kind: { wallet: 'E-wallet', bank: 'Bangko' },
  emptyTitle: 'Cash lang ang tinatanggap mo',
  emptyMessage:
    'Idagdag ang e-wallet o bank account mo para diretso kang mabayaran ng mga customer, nang walang komisyon.',
  pending: 'Naghihintay ng approval',
  pendingMessage:
    'Cash lang ang maibabayad ng mga customer hanggang aprubahan ng nagpapatakbo ng server na ito ang kainan mo para sa mga padala.',
  approved: 'Puwede na ang mga padala',
  approvedMessage: 'Tutunog ang bawat isa sa “Mga order”, para ma-check mo sa wallet mo.',
  testServer:
    'Test na bayad ang gamit ng server na ito, kaya walang totoong pera. Hindi ipinapakita sa mga customer ang mga account na ito.',
  changed:
    'Hindi na-save: binago o inalis na ang account na ito. I-save ulit para idagdag ang sa iyo.',
  alreadyGone: 'Binago o inalis na ang account na ito. Isara ito para makita ang listahan.',
  proof:
    'Dito nakasalalay kung saan mapupunta ang pera ng mga customer mo, kaya kumpirmahing ikaw ito.',
  passwordNeeded: 'Ilagay ang sarili mong password sa dulo ng form na ito.',
};
