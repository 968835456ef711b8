import type { Invoice } from '@food-delivery/contract';
import { catchUpOn } from '../../../data/fetch-order';
import { withReachableUrls } from '../../../data/server-info';
import { openPaymentPage } from '../../../platform/payment-page';

/** Shows the provider's page. Only the server knows how it ended, so the order is fetched after. */
export async function openInvoice(orderId: string, invoice: Invoice): Promise<void> {
  await openPaymentPage(withReachableUrls(invoice.invoice_url));
  catchUpOn(orderId);
}
