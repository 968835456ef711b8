import type { Cluster } from '../cluster';
import type { Ledger } from '../ledger';
import { auditCheckouts, auditSteps, auditTaps } from './acknowledgements';
import { auditCash, auditHandovers } from './cash';
import { auditHistory } from './histories';
import { auditClaims, auditPayments } from './payments';
import { auditPromotions } from './promotions';
import { type Books, readBooks } from './read-books';

/** Holds the whole database against the ledger and against itself. Returns what is wrong. */
export async function auditBooks(cluster: Cluster, ledger: Ledger): Promise<string[]> {
  const books = await cluster.inspect(readBooks);
  Object.assign(ledger.counts, countsOf(books, ledger));
  return [
    ...auditCheckouts(books, ledger),
    ...auditSteps(books, ledger),
    ...auditTaps(ledger),
    ...auditPromotions(books),
    ...auditHandovers(books, ledger),
    ...books.orders.flatMap((order) =>
      [
        ...auditHistory(order),
        ...auditPayments(order, ledger),
        ...auditClaims(order, ledger),
        ...auditCash(order),
      ].map(
        (fault) =>
          `${fault}: order ${order.id} (${order.events.map(({ type }) => type).join(' ')})`,
      ),
    ),
  ];
}

function countsOf({ orders, handovers }: Books, { answers }: Ledger) {
  const steps = orders.flatMap(({ events }) => events);
  const stepsOf = (type: string) => steps.filter((step) => step.type === type).length;
  const refusals = [...answers.values()].flatMap(({ refusal }) => refusal ?? []);
  return {
    orders: orders.length,
    'orders delivered': stepsOf('deliver'),
    'orders switched to cash': stepsOf('switchToCash'),
    'orders timed out': stepsOf('expire'),
    'orders voided': stepsOf('void'),
    'orders with stray cash': stepsOf('noteStrayCash'),
    steps: steps.length,
    refusals: refusals.length,
    'refusals of a used-up code': refusals.filter((code) => code.startsWith('promo-')).length,
    payments: orders.flatMap(({ payments }) => payments).filter(({ status }) => status === 'paid')
      .length,
    refunds: orders.flatMap(({ refunds }) => refunds).length,
    'transfer claims': orders.flatMap(({ claims }) => claims).length,
    'cash hand-overs': handovers.length,
  };
}
