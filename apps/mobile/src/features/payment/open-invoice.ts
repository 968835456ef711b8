import type { Invoice } from '@food-delivery/contract';
import { catchUpOn } from '../../data/order-cache';
import { currentServerInfo } from '../../data/server-info';
import { openPaymentPage } from '../../platform/links';
import { serverUrl } from '../../platform/server-url';

/** Shows the provider's page. Only the server knows how it ended, so the order is fetched after. */
export async function openInvoice(orderId: string, { invoice_url: url }: Invoice): Promise<void> {
  // The server may know itself by another name than this device does, such as localhost.
  const ownPrefix = `${currentServerInfo()?.publicUrl ?? serverUrl}/`;
  await openPaymentPage(
    url.startsWith(ownPrefix) ? `${serverUrl}/${url.slice(ownPrefix.length)}` : url,
  );
  catchUpOn(orderId);
}
