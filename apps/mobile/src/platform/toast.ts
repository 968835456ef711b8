import { create } from 'zustand';
import { showSystemToast, type ToastKind } from './system-toast';

/** How long a toast offers its action. */
export const UNDO_MS = 5000;

export interface Toast {
  title: string;
  kind: ToastKind;
  /** Such as Undo. Pressing it closes the toast. */
  action?: { label: string; onPress: () => void };
}

/** What the app itself shows. News has a place of its own, so that it never takes an Undo away. */
export const useToasts = create<{ news?: Toast; offer?: Toast }>(() => ({}));

export function dismissToast(toast: Toast): void {
  useToasts.setState(({ news, offer }) => ({
    news: news === toast ? undefined : news,
    offer: offer === toast ? undefined : offer,
  }));
}

/**
 * Short news goes to the phone's own toast, and the app draws the rest. The function that comes
 * back takes the toast away early, for an action that can no longer be taken.
 */
export function showToast(toast: Toast): () => void {
  if (toast.action) useToasts.setState({ offer: toast });
  else if (!showSystemToast(toast.title, toast.kind)) useToasts.setState({ news: toast });
  return () => dismissToast(toast);
}
