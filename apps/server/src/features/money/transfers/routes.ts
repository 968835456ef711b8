import { transferEndpoints } from '@food-delivery/contract';
import { HOUR } from '../../../infra/clock';
import { found } from '../../../infra/http/found';
import { toPage } from '../../../infra/http/paging';
import { implement } from '../../../infra/http/routes';
import { spendTry } from '../../../infra/rate-limit';
import { touch, transact } from '../../../infra/transaction';
import { openPhoto } from '../../media';
import { findOrders, lockOrder, showOrder, withOrder } from '../../orders';
import { claimPayment } from './claim-payment';
import { listUnsettledClaims, saveRefundAccount } from './claim-store';
import { settleClaim } from './settle-claim';
import { viewTransfer } from './view-transfer';

/** Each one is encoded afresh. */
const QR_DOWNLOADS = { name: 'transfer-qr', max: 100, windowSeconds: HOUR };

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
    withOrder(call, services, (tx, order, actor) => claimPayment(tx, order, actor, call.body)),
  setRefundAccount: ({ params: { orderId }, caller, body }, services) =>
    transact(services, async (tx) => {
      // Locked, so that the details cannot be written just after their owner's account is deleted.
      const { restaurantId } = found(await lockOrder(tx.db, orderId));
      await viewTransfer(tx, orderId, caller);
      await saveRefundAccount(tx.db, orderId, body);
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

  recordRefund: ({ params: { restaurantId, claimId: id }, caller, body }, services) =>
    transact(services, (tx) => settleClaim(tx, { restaurantId, id }, caller, body)),

  recordNoMoney: ({ params: { restaurantId, claimId: id }, caller }, services) =>
    transact(services, (tx) => settleClaim(tx, { restaurantId, id }, caller, null)),
});
