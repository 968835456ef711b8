import { label, list, oneOf, photoUrl, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';
import { seenOf } from '../core/seen';
import { proofInput } from './credentials';

export const ACCOUNT_KINDS = ['wallet', 'bank'] as const;
export const MAX_PAYMENT_ACCOUNTS = 6;

/** A phone number, a bank's own number or an IBAN, without its spaces and dashes. */
const ACCOUNT_NUMBER = /^(\+?\d{6,34}|[A-Z]{2}\d{2}[A-Z\d]{10,30})$/i;

/** Where money can be sent: a restaurant's account, or a customer's for a refund. */
export const moneyAccountInput = shape({
  /** Such as GCash, or a bank's name. */
  provider: label(40),
  accountName: label(80),
  accountNumber: label(40).test({
    message: 'invalid-account-number',
    skipAbsent: true,
    test: (typed) => ACCOUNT_NUMBER.test(typed.replace(/[\s().\u2010-\u2015-]/g, '')),
  }),
});
export type MoneyAccount = InferType<typeof moneyAccountInput>;

export const moneyAccount = shape({
  provider: out.text,
  accountName: out.text,
  accountNumber: out.text,
});

export const paymentAccount = moneyAccount.shape({
  id: out.text,
  kind: oneOf(ACCOUNT_KINDS),
  qrUrl: out.text.nullable(),
});
export type PaymentAccount = InferType<typeof paymentAccount>;

export const paymentAccountInput = moneyAccountInput.shape({
  kind: oneOf(ACCOUNT_KINDS),
  qrUrl: photoUrl().default(null),
});

/** What was read may hold a number that is no longer accepted, and that is being put right. */
export const asStored = { accountNumber: label(40) };

export const paymentAccountsInput = proofInput.shape({
  accounts: list(paymentAccountInput, MAX_PAYMENT_ACCOUNTS),
  seen: seenOf({ accounts: list(paymentAccountInput.shape(asStored), MAX_PAYMENT_ACCOUNTS) }),
});
export type PaymentAccountsInput = InferType<typeof paymentAccountsInput>;

const waysToBePaid = shape({
  accounts: out.list(paymentAccount),
  /** Whether the server's operator lets this restaurant take transfers. */
  isApproved: out.flag,
});

export const paymentAccountEndpoints = defineEndpoints({
  getPaymentAccounts: {
    summary: 'The accounts to which customers can send transfers',
    method: 'GET',
    path: '/restaurants/:restaurantId/payment-accounts',
    access: 'owner',
    output: waysToBePaid,
  },
  setPaymentAccounts: {
    summary: 'Replace those accounts, with the `password` or an email `code`. The owner is mailed',
    method: 'POST',
    path: '/restaurants/:restaurantId/payment-accounts',
    touches: ['paymentAccounts', 'kitchen', 'storefront'],
    access: 'owner',
    body: paymentAccountsInput,
    output: waysToBePaid,
  },
});
