import type { Order } from '@food-delivery/contract';
import { cashDue, type RoutedCommand, type Sight, sightOf } from '@food-delivery/domain';
import { create } from 'zustand';
import { giveCommand } from '../../../data/command-queue';
import { onAccountChange } from '../../../data/session-state';
import { giveWithUndo } from '../../../data/undo';
import { i18n } from '../../../i18n';

export type SheetKind =
  | 'accept'
  | 'reject'
  | 'assign'
  | 'dispatch'
  | 'callOff'
  | 'failDelivery'
  | 'void'
  | 'checkId'
  | 'confirmClaim'
  | 'more';

export interface Question {
  kind: SheetKind;
  orderId: string;
  number: string;
  /** The order as it was when the question was opened, since the sheet covers later changes. */
  seen?: Sight;
}

/** Held apart from the cards, which move and are recycled while a question about one is open. */
export const useOrderSheet = create<{ open?: Question }>(() => ({}));

export const closeOrderSheet = () => useOrderSheet.setState({ open: undefined });
onAccountChange(closeOrderSheet);

export function askAbout(order: Order, kind: SheetKind): void {
  const seen = kind === 'callOff' || kind === 'confirmClaim' ? sightOf(order, kind) : undefined;
  useOrderSheet.setState({ open: { kind, orderId: order.id, number: order.number, seen } });
}

export function act(order: Order, given: RoutedCommand): void {
  // What the screen said to collect is what was taken, whatever has become of the order since.
  const cash = given.type === 'deliver' && { cash: cashDue(order) };
  const command = { ...given, ...cash, seen: useOrderSheet.getState().open?.seen };
  closeOrderSheet();
  const { type } = command;
  if (type === 'deliver' || type === 'callOff')
    giveWithUndo(order, command, i18n.t(`board.undoable.${type}`, { number: order.number }));
  else giveCommand(order, command);
}
