import { toast } from 'burnt';
import { Platform, ToastAndroid } from 'react-native';

export { ToastHost } from './toast-host';

interface Toast {
  title: string;
  kind: 'done' | 'error' | 'info';
}

const styles = {
  done: { preset: 'done', haptic: 'success' },
  error: { preset: 'error', haptic: 'error' },
  info: { preset: 'none', haptic: 'none' },
} as const;

// burnt multiplies by 1,000 and hands the result to Android, which knows only SHORT and LONG.
const duration = Platform.OS === 'android' ? ToastAndroid.LONG / 1000 : 4;

export function showToast({ title, kind }: Toast): void {
  toast({ title, duration, from: 'top', ...styles[kind] });
}
