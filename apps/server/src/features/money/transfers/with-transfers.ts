import { lockAsParty, type withOrder, writeOrderOnce } from '../../orders';
import { lockTransfersOf } from './claim-store';

/** As `withOrder`, for work that may go on to read or change another order's transfer. */
export const withTransfers: typeof withOrder = (call, services, work) =>
  writeOrderOnce(call, services, async (tx) => {
    await lockTransfersOf(tx.db, call.params.orderId);
    const { order, actor } = await lockAsParty(tx, call);
    return work(tx, order, actor);
  });
