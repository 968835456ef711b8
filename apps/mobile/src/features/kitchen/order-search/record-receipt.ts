import type { Order } from '@food-delivery/contract';
import { api } from '../../../data/api';
import { giveCommand, replayQueue } from '../../../data/command-queue';
import { useConnection } from '../../../data/connection';
import { i18n } from '../../../i18n';
import { formatDateTime } from '../../../i18n/format-time';
import { confirm } from '../../../ui/confirm';

/** With no connection the number cannot be checked, and the receipt is recorded all the same. */
async function findRepeat(
  { id, restaurantId }: Order,
  receiptNumber: string,
): Promise<Order | undefined> {
  if (!useConnection.getState().isOnline) return undefined;
  // A number entered a moment ago may still be in the queue.
  await replayQueue();
  const search = api.searchOrders({ params: { restaurantId }, query: { receiptNumber, limit: 2 } });
  return search.then(
    ({ items }) => items.find((other) => other.id !== id),
    () => undefined,
  );
}

/** False when the number is on another order, and the person chose to look again. */
export async function recordReceipt(
  order: Order,
  receipt: Pick<Order, 'receiptIssued' | 'receiptNumber'>,
): Promise<boolean> {
  const { t } = i18n;
  const { receiptNumber } = receipt;
  const repeat =
    receiptNumber !== '' &&
    receiptNumber !== order.receiptNumber &&
    (await findRepeat(order, receiptNumber));
  if (repeat) {
    const isMeant = await confirm({
      title: t('receipts.repeatTitle', { receiptNumber }),
      message: t('receipts.repeat', {
        number: repeat.number,
        time: formatDateTime(repeat.placedAt),
      }),
      confirmLabel: t('receipts.useAnyway'),
      cancelLabel: t('receipts.change'),
    });
    if (!isMeant) return false;
  }
  giveCommand(order, { type: 'recordReceipt', ...receipt });
  return true;
}
