import type { InferType } from 'yup';
import { cashDue, confirmedCash } from '../balance';
import { instant, oneOf, shape } from '../fields';
import { totalSaved } from '../id-discount';
import { collection, neverCollected } from '../ledger';
import {
  awaitsIdCheck,
  HANDOVER,
  hasRoadReports,
  isActive,
  type OrderState,
  type RoadReport,
} from '../order';
import { isByHand } from '../providers';
import { type CommandRule, defineCommand, type StateChanges } from './define-command';
import { changesOfIdCheck, refusalOfCash } from './road';
import { seen } from './sight';
import { changesOfStatus } from './status-changes';

/** The rider delivered it and nobody else did; delivered it as well as someone else; or did not. */
export const REPORT_ANSWERS = ['delivered', 'delivered-too', 'not-delivered'] as const;

export function reportAnswersOf({ status, voidedAt }: OrderState) {
  const isDeliveredAlready = status === 'delivered' && voidedAt === null;
  return REPORT_ANSWERS.filter((answer) => isDeliveredAlready || answer !== 'delivered-too');
}

const answerInput = shape({ reportedAt: instant(), answer: oneOf(REPORT_ANSWERS), seen });
type Answer = InferType<typeof answerInput>;

const reportAnswered = ({ roadReports }: OrderState, { reportedAt }: Answer) =>
  roadReports.find(({ at }) => Date.parse(at) === Date.parse(reportedAt));

const AFTER_COOKING = [...HANDOVER, 'delivered', 'cancelled'] as const;

interface Reported {
  report: Omit<RoadReport, 'at'>;
}

function withReport({ roadReports }: OrderState, { report }: Reported, at: string) {
  // Its time is how an answer names a report, so no two may share one.
  const times = [Date.parse(at), ...roadReports.map((earlier) => Date.parse(earlier.at) + 1)];
  return [...roadReports, { ...report, at: new Date(Math.max(...times)).toISOString() }];
}

const REPORT = {
  by: ['kitchen', 'rider'],
  refuse: (order, { report }) => refusalOfCash(order, report.cash),
  moves: (_order, { report }) => [collection(report.cash, report.riderId)],
} satisfies Partial<CommandRule<Reported>>;

/** The rider could not send their word on the ID either, but the cash that they took tells. */
function changesOfIdBy({ cash }: RoadReport, order: OrderState): StateChanges {
  if (!order.idDiscount || !awaitsIdCheck(order)) return {};
  return changesOfIdCheck(order, cash < cashDue(order) + totalSaved(order.idDiscount));
}

function changesOfConfirming(order: OrderState, report: RoadReport, at: string): StateChanges {
  const carrier = { riderId: report.riderId, riderName: report.riderName };
  if (isActive(order.status))
    return {
      ...changesOfStatus(order, 'delivered', at),
      ...changesOfIdBy(report, order),
      ...carrier,
    };
  if (order.status === 'delivered') return carrier;
  // The customer has the food, so a refund that is still unsent becomes the owner's decision.
  const isUnsent = order.paidOnline > 0 && order.refunded === 0 && isByHand(order.paymentProvider);
  return isUnsent && order.refundDecision !== 'declined'
    ? { refundDecision: 'undecided', withheld: 0 }
    : {};
}

/** A Delivered that arrives after its order has moved on changes no status, until it is confirmed. */
export const ROAD_REPORT_COMMANDS = {
  reportDelivery: defineCommand<undefined, Reported>({
    ...REPORT,
    from: AFTER_COOKING,
    change: (order, input, { at }) => ({ roadReports: withReport(order, input, at) }),
  }),

  /** The same for a cancelled order, whose cash then also waits for the owner's word. */
  noteStrayCash: defineCommand<undefined, Reported>({
    ...REPORT,
    from: ['cancelled'],
    change: (order, input, { at }) => ({
      roadReports: withReport(order, input, at),
      hasStrayCash: true,
      moneyOutcome: null,
    }),
  }),

  answerReport: defineCommand({
    route: {
      operation: 'answerRoadReport',
      path: 'answerReport',
      summary: 'Say whether a Delivered that came after the order had moved on is true',
      body: answerInput,
    },
    from: AFTER_COOKING,
    by: ['kitchen'],
    when: hasRoadReports,
    dependsOn: ({ closedAt }) => ({ hasEnded: closedAt !== null }),
    refuse: (order, input) =>
      reportAnswered(order, input) && reportAnswersOf(order).includes(input.answer)
        ? null
        : 'order-conflict',
    change(order, input, { at }) {
      const report = reportAnswered(order, input);
      if (!report) return {};
      const roadReports = order.roadReports.filter((other) => other !== report);
      if (input.answer === 'delivered')
        return { roadReports, ...changesOfConfirming(order, report, at) };
      const wasAllTheCash = order.hasStrayCash && order.paidCash === report.cash;
      return { roadReports, ...(wasAllTheCash && { moneyOutcome: 'never-taken' }) };
    },
    moves(order, input) {
      const report = reportAnswered(order, input);
      if (!report || input.answer === 'delivered-too') return [];
      if (input.answer === 'not-delivered') return [neverCollected(report.cash, report.riderId)];
      const isInAnothersPlace = order.status === 'delivered' && order.voidedAt === null;
      return isInAnothersPlace ? [neverCollected(confirmedCash(order))] : [];
    },
  }),
};
