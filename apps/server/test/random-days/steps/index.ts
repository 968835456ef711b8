import { CLAIM_STEPS } from './claims';
import { HANDOVER_STEPS } from './handovers';
import { ORDERING_STEPS } from './ordering';
import { PROVIDER_STEPS } from './provider';
import { ROAD_STEPS, UNEVEN_DELIVERY_STEPS } from './road';
import { ROAD_REPORT_STEPS } from './road-reports';
import { SETTLING_STEPS, WITHHOLDING_STEPS } from './settling';
import { TRANSFER_STEPS } from './transfers';
import { VOID_STEPS } from './voids';

const COMMON_STEPS = {
  ...ORDERING_STEPS,
  ...ROAD_STEPS,
  ...ROAD_REPORT_STEPS,
  ...VOID_STEPS,
  ...SETTLING_STEPS,
  ...HANDOVER_STEPS,
};

/** All that can happen, by how the server takes online payments. */
export const STEPS = {
  transfer: {
    ...COMMON_STEPS,
    ...CLAIM_STEPS,
    ...TRANSFER_STEPS,
    ...UNEVEN_DELIVERY_STEPS,
    ...WITHHOLDING_STEPS,
  },
  test: { ...COMMON_STEPS, ...PROVIDER_STEPS },
};

/** Steps that are rare, and the kinds that cannot happen without them. */
export const LEADS_TO: Partial<Record<string, RegExp>> = {
  'a cash sale goes without a hitch': /^a void/,
  'a short hand-over': /^a void after|shortfall|upwards/,
  'it is delivered, and the customer is short': /^a balance/,
  'a prepaid delivery fails': /^a failed delivery/,
  'the kitchen cancels under an offline rider': /cancelled order/,
  'the kitchen takes an order from an offline rider':
    /another rider|both riders|delivered order|report ends/,
  'a Delivered comes for a delivered order': /another rider's place|both riders/,
  "a senior's online order": /want of an ID/,
  'an ID check fails': /want of an ID/,
  'a part payment is received': /part-paid/,
  'an overpayment is received': /overpaid/,
  'a switch to cash': /late/,
  'an attempt expires, and the customer makes another': /second payment/,
  'a transfer is not received': /after Not received/,
  'the owner finds no money': /after No money/,
  'the customer cancels': /offered|carried/,
  'a confirmed transfer is offered for the next order': /^a confirmed transfer is carried/,
  'an unconfirmed transfer is offered for the next order': /^an unconfirmed transfer is carried/,
};
