import { randomBytes } from 'node:crypto';
import { type Invoice, isProblem, type Order, problem } from '@food-delivery/contract';
import { stageOf, type StoredOrder } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Services } from '../../../infra/services';
import { withinSeconds } from '../../../infra/time-limit';
import { transact, type Tx } from '../../../infra/transaction';
import { lockOrder } from '../../orders';
import { insertPayment, listPayments, type Payment, saveInvoice } from './payment-store';

/** Well inside the app's own wait, so that a customer hears of a slow provider and can act. */
const PROVIDER_SECONDS = 5;
const MAX_ATTEMPTS = 20;

/** Where to pay an unpaid order. The attempt is stored before the provider hears of it. */
export async function openInvoice(services: Services, orderId: string): Promise<Invoice> {
  const payment = await transact(services, (tx) => openAttempt(tx, orderId));
  const invoice = invoiceOf(payment) ?? invoiceOf(await askProvider(services, payment));
  if (!invoice) throw problem('payment-provider-unavailable');
  return invoice;
}

/**
 * The order stands whatever the provider does: with no invoice, the customer tries again or pays
 * cash. A repeated checkout gets the invoice that the first one got.
 */
export async function invoiceOfCheckout(services: Services, order: Order): Promise<Invoice | null> {
  if (stageOf(order) !== 'unpaid') return null;
  const [first] = await listPayments(services.db, order.id);
  try {
    return (first && invoiceOf(first)) ?? (await openInvoice(services, order.id));
  } catch (error) {
    if (isProblem(error)) return null;
    throw error;
  }
}

export async function openAttempt(tx: Tx, orderId: string): Promise<Payment> {
  const order = found(await lockOrder(tx.db, orderId));
  if (stageOf(order) !== 'unpaid') throw problem('order-conflict');
  return pendingAttempt(tx, order);
}

/** The order's open attempt, or a new one. Those in `except` are spoken for. */
export async function pendingAttempt(
  { db, now }: Tx,
  order: StoredOrder,
  except: string[] = [],
): Promise<Payment> {
  const { id: orderId, paymentProvider: provider } = order;
  if (!provider) throw problem('order-conflict');

  const attempts = await listPayments(db, orderId);
  const open = attempts.find(({ id, status }) => status === 'pending' && !except.includes(id));
  if (open) return open;
  if (attempts.length >= MAX_ATTEMPTS) throw problem('limit-reached', { limit: MAX_ATTEMPTS });
  return insertPayment(db, {
    orderId,
    restaurantId: order.restaurantId,
    externalId: randomBytes(24).toString('base64url'),
    provider,
    // The total can rise at the door, but only what was asked for can have been sent.
    amount: attempts[0]?.amount ?? order.total,
    status: 'pending',
    createdAt: now,
  });
}

/** Returns the payment unchanged when the provider fails. An answer that comes late is still kept. */
async function askProvider({ db, log, payments }: Services, payment: Payment): Promise<Payment> {
  if (payments.name !== payment.provider) throw problem('payment-method-unavailable');
  const answered = payments
    .createInvoice(payment.orderId, payment.amount, payment.externalId)
    .then(({ id, invoice_url }) => saveInvoice(db, payment.id, id, invoice_url));
  return withinSeconds(PROVIDER_SECONDS, answered).catch((error: unknown) => {
    log.warn({ err: error, orderId: payment.orderId }, 'The payment provider gave no invoice');
    return payment;
  });
}

function invoiceOf({ invoiceId, invoiceUrl, externalId }: Payment): Invoice | undefined {
  if (invoiceId === null || invoiceUrl === null) return undefined;
  return { id: invoiceId, external_id: externalId, invoice_url: invoiceUrl };
}
