import type { Movement } from '@food-delivery/contract';
import {
  effectOn,
  formatAmount,
  isPretend,
  type MovementKind,
  type Place,
} from '@food-delivery/domain';
import type { Services } from '../../infra/services';
import { listMovements } from '../money';
import {
  asNumberText,
  type Columns,
  csvTable,
  csvTitle,
  type ExportRange,
  localClock,
  timeColumns,
} from './csv-export';
import { totalsOf } from './money-figures';

const KINDS: Record<MovementKind, string> = {
  payment: 'Payment',
  collection: 'Cash collected',
  refund: 'Refund',
  carry: 'Carried between orders',
  'hand-over': 'Hand-over',
  shortfall: 'Shortfall',
  repayment: 'Shortfall repaid',
  'write-off': 'Write-off',
  correction: 'Correction',
};

function describePlace(place: Place, { account, holderName, provider }: Movement): string {
  const holder = holderName ?? 'a deleted account';
  return {
    customer: 'Customer',
    account: isPretend(provider) ? 'Test payments' : account || 'Account not given',
    pocket: `Held by ${holder}`,
    till: 'Till',
    short: `Owed by ${holder}`,
    'written-off': 'Written off',
  }[place];
}

/** Empty where a movement adds nothing, so that each column's sum is the ledger's total of that name. */
const share = (amountOf: (movement: Movement) => number) => (movement: Movement) =>
  amountOf(movement) === 0 ? '' : formatAmount(amountOf(movement));

const total = (name: keyof ReturnType<typeof totalsOf>) =>
  share((movement) => totalsOf([movement])[name]);

const COLUMNS: Columns<Movement> = {
  Order: ({ orderNumber }) => orderNumber,
  Kind: ({ kind }) => KINDS[kind],
  Amount: ({ amount }) => formatAmount(amount),
  From: (movement) => describePlace(movement.from, movement),
  To: (movement) => describePlace(movement.to, movement),
  Reference: ({ reference }) => asNumberText(reference),
  'Corrected reference': ({ correctedReference }) => asNumberText(correctedReference),
  'Repeated reference': ({ isRepeated }) => (isRepeated ? 'Yes' : ''),
  'Recorded by': ({ recordedBy }) => recordedBy ?? '',
  'Transfer in': total('transferIn'),
  'Transfer out': total('transferOut'),
  'Cash in': total('cashIn'),
  'Cash out': total('cashOut'),
  Till: share((movement) => effectOn('till', movement)),
};

export async function* ledgerCsv(
  { db, installation }: Services,
  restaurantName: string,
  range: ExportRange,
): AsyncGenerator<string> {
  yield csvTitle('Movements of money', restaurantName, range, installation.currency);
  const clock = localClock(range);
  const columns: Columns<Movement> = {
    ...timeColumns(range, ({ countsAt }: Movement) => countsAt),
    ...COLUMNS,
    'Corrected on': ({ kind, at }) => (kind === 'correction' ? clock(at) : ''),
  };
  yield* csvTable(columns, ({ after, limit }) =>
    listMovements(db, range.period, { after: after && Number(after.id), limit }),
  );
}
