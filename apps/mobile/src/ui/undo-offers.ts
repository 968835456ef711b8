import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../i18n';
import { type Toast, UNDO_MS } from '../platform/toast';

/** The newest first. Each lasts its whole time, however many follow it. */
export const useUndoOffers = create<{ offers: { id: number; toast: Toast }[] }>(() => ({
  offers: [],
}));

let lastId = 0;

/** The function that comes back takes the offer away early, once it can no longer be taken. */
export function offerUndo(title: string, undo: () => void): () => void {
  const id = ++lastId;
  const label = i18n.t('common.undo');
  const timer = setTimeout(withdraw, UNDO_MS);

  function withdraw() {
    clearTimeout(timer);
    useUndoOffers.setState(({ offers }) => ({ offers: offers.filter((each) => each.id !== id) }));
  }
  function onPress() {
    withdraw();
    undo();
  }

  const toast: Toast = { kind: 'info', title, action: { label, onPress } };
  useUndoOffers.setState(({ offers }) => ({ offers: [{ id, toast }, ...offers] }));
  AccessibilityInfo.announceForAccessibility(`${title} ${label}`);
  return withdraw;
}
