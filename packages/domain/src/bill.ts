import { type Centavos, sumOf } from './money';

export const ADJUSTMENT_TYPES = ['delivery-fee', 'promotion', 'id-discount'] as const;
export type AdjustmentType = (typeof ADJUSTMENT_TYPES)[number];

/** What is added to the lines' sum. A discount is below zero. */
export type Adjustments = Record<AdjustmentType, Centavos>;

interface Terms {
  deliveryFee: Centavos;
  discount: Centavos;
  /** A bill has the senior or PWD discount or a promotion's, never both. */
  idDiscount: object | null;
}

export function adjustmentsOf({ deliveryFee, discount, idDiscount }: Terms): Adjustments {
  return {
    'delivery-fee': deliveryFee,
    promotion: idDiscount ? 0 : 0 - discount,
    'id-discount': idDiscount ? 0 - discount : 0,
  };
}

export const subtotalOf = (lines: readonly { lineTotal: Centavos }[]): Centavos =>
  sumOf(lines.map(({ lineTotal }) => lineTotal));

/** The one sum of a bill, at checkout and after every change. */
export const totalOf = (bill: Terms & { subtotal: Centavos }): Centavos =>
  bill.subtotal + sumOf(Object.values(adjustmentsOf(bill)));

/** A line keeps its id for the life of its order, wherever it stands in the list. */
export const withLineIds = <Line>(lines: readonly Line[]) =>
  lines.map((line, index) => ({ ...line, id: String(index + 1) }));

export interface BillChange {
  part: AdjustmentType | 'total';
  from: Centavos;
  to: Centavos;
}

type Bill = Terms & { total: Centavos };

export function billChanges(before: Bill, after: Bill): BillChange[] {
  const partsOf = (bill: Bill) => ({ ...adjustmentsOf(bill), total: bill.total });
  const [old, now] = [partsOf(before), partsOf(after)];
  return [...ADJUSTMENT_TYPES, 'total' as const]
    .filter((part) => old[part] !== now[part])
    .map((part) => ({ part, from: old[part], to: now[part] }));
}
