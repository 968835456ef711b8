import type { Order } from '@food-delivery/contract';
import type { RoutedCommand } from '@food-delivery/domain';
import { create } from 'zustand';
import { giveCommand } from '../../../data/command-queue';
import { onAccountChange } from '../../../data/session-state';

export type SheetKind =
  'accept' | 'reject' | 'assign' | 'callOff' | 'failDelivery' | 'void' | 'checkId' | 'more';

export interface Question {
  kind: SheetKind;
  orderId: string;
  number: string;
}

/** Held apart from the cards, which move and are recycled while a question about one is open. */
export const useOrderSheet = create<{ open?: Question }>(() => ({}));

export const closeOrderSheet = () => useOrderSheet.setState({ open: undefined });
onAccountChange(closeOrderSheet);

export const askAbout = ({ id: orderId, number }: Order, kind: SheetKind) =>
  useOrderSheet.setState({ open: { kind, orderId, number } });

export function act(order: Order, command: RoutedCommand): void {
  closeOrderSheet();
  giveCommand(order, command);
}

export function answerClaim(order: Order, type: 'confirmClaim' | 'refuseClaim'): void {
  if (order.claim) act(order, { type, claimId: order.claim.id });
}
