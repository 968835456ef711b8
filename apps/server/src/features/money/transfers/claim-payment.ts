import { type ClaimInput, type PaymentAccount, problem } from '@food-delivery/contract';
import { type Actor, claimRule, stageOf, type StoredOrder } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Tx } from '../../../infra/transaction';
import { commandOrder, listEvents } from '../../orders';
import { lockRestaurant } from '../../restaurants';
import { pendingAttempt } from '../payments/open-invoice';
import { insertClaim, isReferenceUsed, listClaims, moveClaims } from './claim-store';

/** Each one rings in a kitchen or waits for its owner. */
const MAX_CLAIMS_AN_ORDER = 5;

/** Takes a customer's word that they sent a transfer, whatever has become of the order meanwhile. */
export async function claimPayment(
  tx: Tx,
  order: StoredOrder,
  customer: Actor,
  { reference, accountId }: ClaimInput,
): Promise<StoredOrder> {
  if (!customer.roles.includes('customer')) throw problem('forbidden');
  const { id: orderId, restaurantId } = order;
  const claims = await listClaims(tx.db, orderId);
  const isAwaited = stageOf(order) === 'unpaid';
  // The same transfer twice on the owner's list could be refunded twice.
  const earlier = claims.findLast((claim) => claim.reference === reference);
  const isRetry = isAwaited && earlier && claimRule('repeat').from.includes(earlier.status);
  if (earlier && !isAwaited) return order;

  if (order.paymentProvider !== 'transfer' || order.claim) throw problem('order-conflict');
  if (await hasClaimedTooOften(tx, orderId)) throw problem('too-many-claims');

  // The lock makes claims take turns, so that the second use of a reference always sees the first.
  const { paymentAccounts } = found(await lockRestaurant(tx.db, restaurantId));
  const payment = isRetry
    ? earlier
    : await pendingAttempt(
        tx,
        order,
        claims.map(({ id }) => id),
      );
  const { id, amount } = payment;
  const details = {
    account: nameOf(paymentAccounts.find((account) => account.id === accountId)),
    isRepeated: await isReferenceUsed(tx.db, { restaurantId, reference }, id),
  };

  if (isRetry) await moveClaims(tx.db, { id }, 'repeat', details);
  else {
    const refundAccount = claims.at(-1)?.refundAccount ?? null;
    await insertClaim(tx.db, {
      ...details,
      id,
      orderId,
      restaurantId,
      amount,
      reference,
      refundAccount,
      status: isAwaited ? 'waiting' : 'late',
      createdAt: tx.now,
    });
  }

  const claim = { id, reference, ...details };
  return commandOrder(
    tx,
    order,
    isAwaited ? { type: 'claimPayment', claim } : { type: 'claimLate' },
    customer,
  );
}

async function hasClaimedTooOften({ db }: Tx, orderId: string): Promise<boolean> {
  const events = await listEvents(db, orderId);
  return (
    events.filter(({ type }) => type === 'claimPayment' || type === 'claimLate').length >=
    MAX_CLAIMS_AN_ORDER
  );
}

const nameOf = (account: PaymentAccount | undefined) =>
  account ? `${account.provider} ${account.accountNumber}` : '';
