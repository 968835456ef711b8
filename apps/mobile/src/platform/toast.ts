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

/** The news that the app itself is showing. */
export const useToasts = create<{ news?: Toast }>(() => ({}));

export function dismissToast(toast: Toast): void {
  useToasts.setState(({ news }) => ({ news: news === toast ? undefined : news }));
}

/**
 * Short news goes to the phone's own toast, and the app draws the rest. The function that comes
 * back takes the toast away early, once it is no longer true.
 */
export function showToast(toast: Omit<Toast, 'action'>): () => void {
  if (!showSystemToast(toast.title, toast.kind)) useToasts.setState({ news: toast });
  return () => dismissToast(toast);
}
