import { toast } from 'burnt';
import { TOAST_SECONDS } from './toast-host';

interface Toast {
  title: string;
  kind: 'done' | 'error' | 'info';
}

const styles = {
  done: { preset: 'done', haptic: 'success' },
  error: { preset: 'error', haptic: 'error' },
  info: { preset: 'none', haptic: 'none' },
} as const;

export function showToast({ title, kind }: Toast): void {
  toast({ title, duration: TOAST_SECONDS, from: 'top', ...styles[kind] });
}
