import type { Order } from '@food-delivery/contract';
import type { RoutedCommand } from '@food-delivery/domain';
import { create } from 'zustand';
import { giveCommand } from '../../../data/command-queue';
import { onAccountChange } from '../../../data/session-state';

export type SheetKind =
  'accept' | 'reject' | 'assign' | 'callOff' | 'failDelivery' | 'void' | 'checkId' | 'more';

/** Held apart from the cards, which move and are recycled while a question about one is open. */
export const useOrderSheet = create<{ open?: { kind: SheetKind; order: Order } }>(() => ({}));

export const closeOrderSheet = () => useOrderSheet.setState({ open: undefined });
onAccountChange(closeOrderSheet);

export const askAbout = (order: Order, kind: SheetKind) =>
  useOrderSheet.setState({ open: { kind, order } });

export function act(order: Order, command: RoutedCommand): void {
  closeOrderSheet();
  giveCommand(order, command);
}

export function answerClaim(order: Order, type: 'confirmClaim' | 'refuseClaim'): void {
  if (order.claim) act(order, { type, claimId: order.claim.id });
}
