import { type Centavos, percentOf, sumOf } from './money';
import type { OrderLine } from './order-line';

/** The Philippine discount for senior citizens and persons with disability. */
export const ID_TYPES = ['senior', 'pwd'] as const;
export const ID_CHECKS = ['pending', 'confirmed', 'missing'] as const;
export const MAX_SHARERS = 20;

const DISCOUNT_PERCENT = 20;
const VAT_PERCENT = 12;

export const hasIdDiscount = (country: string | undefined) => country === 'PH';

/** What the ID's holder will eat of one line: this many servings, each shared among so many people. */
export interface IdPortion {
  lineIndex: number;
  qty: number;
  sharedBy: number;
}

export interface IdSaving {
  portions: IdPortion[];
  /** The menu price of those portions. */
  eligibleAmount: Centavos;
  vatRemoved: Centavos;
  amountOff: Centavos;
}

export const totalSaved = ({ vatRemoved, amountOff }: IdSaving): Centavos => vatRemoved + amountOff;

/** Menu prices include VAT, which comes off first where the restaurant charges it. */
export function idSavingOf(
  lines: readonly OrderLine[],
  portions: readonly IdPortion[],
  isVatRegistered: boolean,
): IdSaving {
  const eligibleAmount = sumOf(
    portions.map(({ lineIndex, qty, sharedBy }) => {
      const line = lines[lineIndex];
      return line ? Math.round(((line.lineTotal / line.qty) * qty) / sharedBy) : 0;
    }),
  );
  const beforeVat = isVatRegistered
    ? Math.round((eligibleAmount * 100) / (100 + VAT_PERCENT))
    : eligibleAmount;
  return {
    portions: [...portions],
    eligibleAmount,
    vatRemoved: eligibleAmount - beforeVat,
    amountOff: percentOf(beforeVat, DISCOUNT_PERCENT),
  };
}

export interface IdDiscount extends IdSaving {
  type: (typeof ID_TYPES)[number];
  name: string;
  number: string;
  /** Whoever hands over the food looks at the ID. With none, the order is at full price again. */
  check: (typeof ID_CHECKS)[number];
}
