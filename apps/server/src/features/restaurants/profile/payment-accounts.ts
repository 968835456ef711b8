import { randomUUID } from 'node:crypto';
import {
  assertAsSeen,
  type MoneyAccount,
  paymentAccountsInput,
  type PaymentAccountsInput,
  type User,
} from '@food-delivery/contract';
import { isByHand, type PaymentProviderName } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { PaymentProvider } from '../../../infra/payment-provider';
import type { Tx } from '../../../infra/transaction';
import { mailJob } from '../../notifications';
import { lockRestaurant, type RestaurantRow, updateRestaurant } from './restaurant-store';

/** A transfer cannot be taken back, so nobody is asked for one until the operator has approved. */
export function onlinePaymentOf(
  { approvedAt, paymentAccounts }: RestaurantRow,
  { name }: PaymentProvider,
): PaymentProviderName | null {
  return !isByHand(name) || (approvedAt !== null && paymentAccounts.length > 0) ? name : null;
}

export const viewPaymentAccounts = ({ paymentAccounts, approvedAt }: RestaurantRow) => ({
  accounts: paymentAccounts,
  isApproved: approvedAt !== null,
});

export async function setPaymentAccounts(
  tx: Tx,
  restaurantId: string,
  owner: User,
  { accounts: inputs, seen }: PaymentAccountsInput,
): Promise<RestaurantRow> {
  const { name, paymentAccounts: stored } = found(await lockRestaurant(tx.db, restaurantId));
  assertAsSeen(paymentAccountsInput, { accounts: stored }, { accounts: inputs, seen });
  // An unchanged account keeps its id, since a customer may be paying to it right now.
  const unclaimed = new Map(stored.map((account) => [describeAccount(account), account.id]));
  const accounts = inputs.map((input) => {
    const id = unclaimed.get(describeAccount(input)) ?? randomUUID();
    unclaimed.delete(describeAccount(input));
    return { ...input, id };
  });

  mailJob.enqueue(tx, {
    to: owner.email,
    subject: `The ways to pay ${name} were changed`,
    body: [
      accounts.length > 0
        ? `Customers are now asked to pay to:\n${accounts.map(describeAccount).join('\n')}`
        : 'Customers can now pay only in cash.',
      `If this was not you, change your password and check the accounts and their QR codes at once:\n${tx.config.PUBLIC_URL}/app/kitchen/payments`,
    ].join('\n\n'),
  });
  return updateRestaurant(tx.db, restaurantId, { paymentAccounts: JSON.stringify(accounts) });
}

export const describeAccount = ({ provider, accountName, accountNumber }: MoneyAccount) =>
  `${provider}, ${accountName}, ${accountNumber}`;
