import type { Order } from '@food-delivery/contract';
import type { RoutedCommand } from '@food-delivery/domain';
import { onForegroundChange } from '../platform/foreground';
import { i18n } from '../i18n';
import { showToast, UNDO_MS } from '../platform/toast';
import { offerUndo } from '../ui/undo-offers';
import { giveCommand, releaseCommand, withdrawCommand } from './command-queue';

/**
 * Gives a command that ends an order, with a few seconds in which to take it back. It waits in the
 * saved queue, so no status ever goes back, and closing the app does not lose it.
 */
export function giveWithUndo(order: Order, command: RoutedCommand, title: string): void {
  const key = giveCommand(order, command, { holdMs: UNDO_MS });
  const undo = () => {
    if (withdrawCommand(key)) end();
    else showToast({ kind: 'error', title: i18n.t('board.tooLateToUndo') });
  };
  const dismiss = offerUndo(title, undo);

  // A phone that goes into a pocket stops its timers, and the customer would not hear for an hour.
  const stopWatching = onForegroundChange((isInFront) => isInFront || send());
  const timer = setTimeout(send, UNDO_MS);

  function end() {
    clearTimeout(timer);
    stopWatching();
    dismiss();
  }
  function send() {
    end();
    releaseCommand(key);
  }
}
