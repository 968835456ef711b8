import { type Centavos, sumOf } from './money';
import { type ChosenOption, chosenOptions, hasEnoughChoices, type OptionGroup } from './options';

export const MAX_QUANTITY = 99;

export interface OrderableItem {
  id: string;
  name: string;
  price: Centavos;
  available: boolean;
  optionGroups: OptionGroup[];
}

export function isOrderable({ available, optionGroups }: OrderableItem): boolean {
  return available && hasEnoughChoices(optionGroups);
}

/** What a customer asks for. */
export interface CartLine {
  itemId: string;
  qty: number;
  choiceIds: string[];
  note: string;
}

/** What an order keeps: names and prices as they were, whatever happens to the menu. */
export interface OrderLine {
  itemId: string;
  name: string;
  unitPrice: Centavos;
  qty: number;
  options: ChosenOption[];
  note: string;
  lineTotal: Centavos;
}

/** A dish that has left the menu keeps its place in the list, with no name and no price. */
export function priceLine(line: CartLine, item: OrderableItem | undefined): OrderLine {
  const options = chosenOptions(item?.optionGroups ?? [], line.choiceIds);
  const unitPrice = item?.price ?? 0;
  const each = Math.max(0, unitPrice + sumOf(options.map(({ priceDelta }) => priceDelta)));
  return {
    itemId: line.itemId,
    name: item?.name ?? '',
    unitPrice,
    qty: line.qty,
    options,
    note: line.note,
    lineTotal: each * line.qty,
  };
}
