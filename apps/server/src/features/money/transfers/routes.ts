import { assertAsSeen, type Claim, refundTarget, transferEndpoints } from '@food-delivery/contract';
import { HOUR } from '../../../infra/clock';
import { found } from '../../../infra/http/found';
import { toPage } from '../../../infra/http/paging';
import { type Caller, implement } from '../../../infra/http/routes';
import { spendTry } from '../../../infra/rate-limit';
import type { Services } from '../../../infra/services';
import { touch, transact } from '../../../infra/transaction';
import { openPhoto } from '../../media';
import { findOrders, lockOrder, showOrder } from '../../orders';
import { listUnsettledClaims } from './claim-list-store';
import { claimPayment } from './claim-payment';
import { saveRefundAccount } from './claim-store';
import {
  beginSettling,
  recordArrival,
  recordNoMoney,
  recordRefund,
  type Settling,
} from './settle-claim';
import { viewTransfer } from './view-transfer';
import { withTransfers } from './with-transfers';

/** Each one is encoded afresh. */
const QR_DOWNLOADS = { name: 'transfer-qr', max: 100, windowSeconds: HOUR };

function settle(
  { caller, params }: { caller: Caller; params: { restaurantId: string; claimId: string } },
  services: Services,
  work: (settling: Settling) => Promise<Claim>,
): Promise<Claim> {
  const key = { restaurantId: params.restaurantId, id: params.claimId };
  return transact(services, async (tx) => work(await beginSettling(tx, key, caller)));
}

export const transferRoutes = implement(transferEndpoints, {
  getTransfer: ({ params, caller }, services) => viewTransfer(services, params.orderId, caller),

  async getTransferQr({ params, caller }, services) {
    const { accounts } = await viewTransfer(services, params.orderId, caller);
    const qrUrl = found(accounts.find(({ id }) => id === params.accountId)?.qrUrl ?? undefined);
    await spendTry(services, QR_DOWNLOADS, caller.id);
    const png = await (
      await openPhoto(services, qrUrl)
    )
      .png({ palette: true, effort: 1 })
      .toBuffer();
    return { base64: png.toString('base64') };
  },

  claimPayment: (call, services) =>
    withTransfers(call, services, (tx, order, actor) => claimPayment(tx, order, actor, call.body)),
  setRefundAccount: ({ params: { orderId }, caller, body: { seen, ...refundAccount } }, services) =>
    transact(services, async (tx) => {
      // Locked, so that the details cannot be written just after their owner's account is deleted.
      const { restaurantId } = found(await lockOrder(tx.db, orderId));
      const latest = (await viewTransfer(tx, orderId, caller)).claims.at(-1);
      if (latest) assertAsSeen(refundTarget, latest, { refundAccount, seen });
      await saveRefundAccount(tx.db, orderId, refundAccount);
      touch(tx, restaurantId, 'money');
      return viewTransfer(tx, orderId, caller);
    }),

  async listClaimsToSettle({ caller, params, query }, services) {
    const { db } = services;
    const { items, nextCursor } = toPage(
      await listUnsettledClaims(db, params.restaurantId, query),
      query,
    );
    const orders = await findOrders(
      db,
      items.map(({ orderId }) => orderId),
    );
    const withOrders = items.map(async (claim) => {
      const order = found(orders.find(({ id }) => id === claim.orderId));
      return { ...claim, order: await showOrder(services, order, caller) };
    });
    return { items: await Promise.all(withOrders), nextCursor };
  },

  recordRefund: (call, services) => settle(call, services, (it) => recordRefund(it, call.body)),
  recordArrival: (call, services) => settle(call, services, (it) => recordArrival(it, call.body)),
  recordNoMoney: (call, services) => settle(call, services, recordNoMoney),
});
