import type { Cluster } from '../cluster';
import type { Witness } from '../witness';
import {
  auditCheckouts,
  auditRoadReports,
  auditStaleDecisions,
  auditSteps,
  auditTaps,
} from './acknowledgements';
import { auditDoors, auditHandovers } from './cash';
import { auditHistory } from './histories';
import { auditPlaces, auditSums } from './movements';
import { auditClaims, auditPayments } from './payments';
import { auditPromotions } from './promotions';
import { type Books, ofKind, readBooks } from './read-books';

/** Holds the whole database against the witness and against itself. Returns what is wrong. */
export async function auditBooks(cluster: Cluster, witness: Witness): Promise<string[]> {
  const books = await cluster.inspect(readBooks);
  Object.assign(witness.counts, countsOf(books, witness));
  return [
    ...auditCheckouts(books, witness),
    ...auditSteps(books, witness),
    ...auditTaps(witness),
    ...auditRoadReports(books, witness),
    ...auditStaleDecisions(witness),
    ...auditPromotions(books),
    ...auditDoors(books, witness),
    ...auditHandovers(books, witness),
    ...books.orders.flatMap((order) =>
      [
        ...auditHistory(order),
        ...auditPayments(order, witness),
        ...auditClaims(order, witness),
        ...auditSums(order),
        ...auditPlaces(order),
      ].map(
        (fault) =>
          `${fault}: order ${order.id} (${order.events.map(({ type }) => type).join(' ')})`,
      ),
    ),
  ];
}

function countsOf(
  { orders, handovers, movements }: Books,
  { answers, doors, stale, shortfalls }: Witness,
) {
  const steps = orders.flatMap(({ events }) => events);
  const stepsOf = (type: string) => steps.filter((step) => step.type === type).length;
  const refusals = [...answers.values()].flatMap(({ refusal }) => refusal ?? []);
  return {
    orders: orders.length,
    'orders delivered': stepsOf('deliver'),
    'orders switched to cash': stepsOf('switchToCash'),
    'orders timed out': stepsOf('expire'),
    'orders voided': stepsOf('void'),
    'reports from the road': stepsOf('reportDelivery') + stepsOf('noteStrayCash'),
    'stale decisions refused': stale.size,
    movements: movements.length,
    'doors with cash': doors.filter(({ cash }) => cash > 0).length,
    'shortfalls settled': shortfalls.size,
    steps: steps.length,
    refusals: refusals.length,
    'refusals of a used-up code': refusals.filter((code) => code.startsWith('promo-')).length,
    payments: orders.flatMap(({ payments }) => payments).filter(({ status }) => status === 'paid')
      .length,
    refunds: ofKind('refund', movements).length,
    'transfer claims': orders.flatMap(({ claims }) => claims).length,
    'cash hand-overs': handovers.length,
  };
}
