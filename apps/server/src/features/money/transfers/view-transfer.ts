import { problem, type Transfer } from '@food-delivery/contract';
import { isByHand, stageOf } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Caller } from '../../../infra/http/routes';
import type { Services } from '../../../infra/services';
import { findOrder, partyTo } from '../../orders';
import { findRestaurant, onlinePaymentOf } from '../../restaurants';
import { listPayments } from '../payments/payment-store';
import { listClaims } from './claim-store';

/** What a customer needs to pay by transfer, and to follow the money afterwards. */
export async function viewTransfer(
  { db, payments }: Services,
  orderId: string,
  caller: Caller,
): Promise<Transfer> {
  const order = found(await findOrder(db, orderId));
  if (!partyTo(order, caller).roles.includes('customer')) throw problem('forbidden');
  if (!isByHand(order.paymentProvider)) throw problem('not-found');

  const restaurant =
    stageOf(order) === 'unpaid' ? await findRestaurant(db, order.restaurantId) : undefined;
  const isPayable =
    restaurant?.suspendedAt === null && isByHand(onlinePaymentOf(restaurant, payments));
  const [first] = await listPayments(db, orderId);
  return {
    amount: first?.amount ?? order.total,
    accounts: isPayable ? restaurant.paymentAccounts : [],
    claims: await listClaims(db, orderId),
  };
}
