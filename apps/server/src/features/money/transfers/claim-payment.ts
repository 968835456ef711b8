import { type ClaimInput, problem } from '@food-delivery/contract';
import {
  type Actor,
  awaitsPayment,
  canMoveClaim,
  cashDue,
  isByHand,
  isClaimUnconfirmed,
  type OrderCommand,
  referenceKey,
  type StoredOrder,
} from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Tx } from '../../../infra/transaction';
import { sendNotice } from '../../notifications';
import { commandOrder, listEvents } from '../../orders';
import { findRestaurant } from '../../restaurants';
import { pendingAttempt } from '../payments/open-invoice';
import {
  type ClaimRow,
  correctClaim,
  hasLooseClaim,
  insertClaim,
  listClaims,
  moveClaims,
} from './claim-store';
import { nameAccount } from './name-account';
import { examineClaim, refreshWaitingClaims } from './repeats';

/** The first two ring in a kitchen or alert its owner. A correction alone disturbs nobody. */
const LIMITS = [
  { types: ['claimPayment', 'claimLate'], most: 5 },
  { types: ['correctClaim'], most: 20 },
];

/** Takes a customer's word that they sent a transfer, whatever has become of the order meanwhile. */
export async function claimPayment(
  tx: Tx,
  order: StoredOrder,
  customer: Actor,
  input: ClaimInput,
): Promise<StoredOrder> {
  if (!customer.roles.includes('customer')) throw problem('forbidden');
  if (!isByHand(order.paymentProvider)) throw problem('order-conflict');
  const claims = await listClaims(tx.db, order.id);
  const earlier = claimMeantBy(input, claims);
  const { reference } = input;
  const account = await nameAccount(tx.db, order.restaurantId, input.accountId, earlier?.account);

  const type = commandFor(
    order,
    earlier,
    earlier?.reference !== reference || earlier.account !== account,
  );
  if (!type) return order;
  await assertWithinLimit(tx, order, type);

  const id = earlier?.id ?? (await addClaim(tx, order, claims, { reference, account }));
  // Staff found a confirmed transfer in one account, whatever its customer says later.
  if (earlier)
    await correctClaim(tx.db, id, {
      reference,
      ...(isClaimUnconfirmed(earlier.status) && { account }),
    });
  const after = await commandOrder(tx, order, await carryOut(tx, order, type, id), customer);
  await refreshWaitingClaims(tx, order, [reference, earlier?.reference ?? '']);
  return after;
}

/** One transfer stays one claim, so that it cannot be both kept and refunded. */
function claimMeantBy({ corrects, reference, isAnother }: ClaimInput, claims: ClaimRow[]) {
  if (corrects) return found(claims.find(({ id }) => id === corrects));
  const same = claims.findLast((claim) => claim.referenceKey === referenceKey(reference));
  return same ?? claims.findLast(({ status }) => !isAnother && isClaimUnconfirmed(status));
}

type ClaimCommand = 'claimPayment' | 'claimLate' | 'correctClaim';

/** Null when the restaurant has all of this already, and will look at it. */
function commandFor(
  order: StoredOrder,
  earlier: ClaimRow | undefined,
  isChanged: boolean,
): ClaimCommand | null {
  const isAwaited = awaitsPayment(order);
  if (earlier && !isClaimUnconfirmed(earlier.status)) {
    if (isAwaited && !isChanged) throw problem('order-conflict');
    return isChanged ? 'correctClaim' : null;
  }
  if (isAwaited) {
    if (order.claim && order.claim.id !== earlier?.id) throw problem('order-conflict');
    return order.claim && !isChanged ? null : 'claimPayment';
  }
  if (!earlier || canMoveClaim(earlier.status, 'repeatLate')) return 'claimLate';
  return isChanged ? 'correctClaim' : null;
}

async function assertWithinLimit({ db }: Tx, { id }: StoredOrder, type: ClaimCommand) {
  const { types, most } = found(LIMITS.find((limit) => limit.types.includes(type)));
  const events = await listEvents(db, id);
  if (events.filter((event) => types.includes(event.type)).length >= most)
    throw problem('too-many-claims');
}

async function addClaim(
  tx: Tx,
  order: StoredOrder,
  others: ClaimRow[],
  details: Pick<ClaimRow, 'reference' | 'account'>,
): Promise<string> {
  const taken = others.map(({ id }) => id);
  const { id, amount } = await pendingAttempt(tx, order, taken);
  await insertClaim(tx.db, {
    ...details,
    id,
    orderId: order.id,
    restaurantId: order.restaurantId,
    // A second transfer for an order that is part paid is for the rest.
    amount: order.paidOnline > 0 && cashDue(order) > 0 ? cashDue(order) : amount,
    refundAccount: others.at(-1)?.refundAccount ?? null,
    status: 'late',
    // Claims are listed by this, so a later one must not share its time.
    createdAt: new Date(
      Math.max(+tx.now, ...others.map(({ createdAt }) => Date.parse(createdAt) + 1)),
    ),
  });
  return id;
}

/** Puts the claim before whoever must now look for it. */
async function carryOut(
  tx: Tx,
  order: StoredOrder,
  type: ClaimCommand,
  id: string,
): Promise<OrderCommand> {
  if (type === 'correctClaim') return { type };
  if (type === 'claimPayment') {
    await moveClaims(tx.db, { id }, 'repeat');
    const { waiting } = await examineClaim(tx.db, order, id);
    return { type, claim: waiting, hasLooseClaim: await hasLooseClaim(tx.db, order.id) };
  }
  await moveClaims(tx.db, { id }, 'repeatLate');
  const { ownerId } = found(await findRestaurant(tx.db, order.restaurantId));
  if (ownerId) sendNotice(tx, { userId: ownerId }, 'transfer-to-settle', order);
  return { type };
}
