import type { Closing, Ledger, Report } from '@food-delivery/contract';
import { amountIn, meansOf, touches } from '@food-delivery/domain';
import type { Flow } from '../money';

const isRefund = ({ kind }: Flow) => kind === 'refund';
const inCash = (flows: Flow[]) => flows.filter((flow) => meansOf(flow) === 'cash');

/** What came from customers, less corrections. A carried transfer came once, for its first order. */
export const paidIn = (flows: Flow[]) =>
  0 -
  amountIn(
    'customer',
    flows.filter((flow) => !isRefund(flow) && flow.kind !== 'carry'),
  );

export const paidBack = (flows: Flow[]) => amountIn('customer', flows.filter(isRefund));

export function totalsOf(flows: Flow[]): Omit<Ledger['totals'], 'refundsDue'> {
  const transfers = flows.filter((flow) => meansOf(flow) === 'transfer');
  return {
    transferIn: paidIn(transfers),
    transferOut: paidBack(transfers),
    cashIn: paidIn(inCash(flows)),
    cashOut: paidBack(inCash(flows)),
  };
}

export function tillOf(flows: Flow[]): Closing['till'] {
  const own = flows.filter((flow) => touches(flow, 'till'));
  const expected = amountIn('till', own);
  const [collected, refunded] = [paidIn(own), paidBack(own)];
  const repaid = amountIn(
    'till',
    own.filter(({ kind }) => kind === 'repayment'),
  );
  return {
    collected,
    handedOver: expected + refunded - collected - repaid,
    repaid,
    refunded,
    expected,
  };
}

export function cashOf(flows: Flow[]): Report['cash'] {
  const cash = inCash(flows);
  const { expected, refunded } = tillOf(cash);
  return {
    collected: paidIn(cash),
    held: amountIn('pocket', cash),
    handedOver: expected + refunded,
    returned: paidBack(cash),
    returnedFromTill: refunded,
    shortfall: amountIn('short', cash),
    forgiven: amountIn('written-off', cash),
  };
}
