import { isRefusal } from '@food-delivery/contract';
import { api } from '../../../data/api';
import { hasQueuedCommand, replayQueue } from '../../../data/command-queue';
import { createUserStore } from '../../../data/user-store';
import type { Fix } from '../../../platform/fix';

/** On disk, because the system may launch the app for a fix with no screen and no cache. */
export const ordersOut = createUserStore<{ orderIds: string[] }>('orders-out', { orderIds: [] });

export async function reportPosition(fix: Fix): Promise<'continue' | 'stop'> {
  // The server takes no position for an order whose "Start delivery" is still in the queue.
  await replayQueue();
  await Promise.all(ordersOut.read().orderIds.map((orderId) => reportFor(orderId, fix)));
  return ordersOut.read().orderIds.length > 0 ? 'continue' : 'stop';
}

async function reportFor(orderId: string, fix: Fix) {
  try {
    await api.shareLocation({ params: { orderId }, body: fix });
  } catch (error) {
    if (!isRefusal(error) || hasQueuedCommand(orderId)) return;
    ordersOut.update(({ orderIds }) => ({ orderIds: orderIds.filter((id) => id !== orderId) }));
  }
}
