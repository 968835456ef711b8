import { toast } from 'burnt';
import { Platform, ToastAndroid } from 'react-native';

// burnt multiplies by 1,000 and hands the result to Android, which knows only SHORT and LONG.
const SECONDS = Platform.OS === 'android' ? ToastAndroid.LONG / 1000 : 4;

/** An iPhone's toast is one line, which is cut at about 50 characters, and sooner beside an icon. */
const MAX_LENGTH = 40;

const looks = {
  done: { preset: 'done', haptic: 'success' },
  error: { preset: 'error', haptic: 'error' },
  info: { preset: 'none', haptic: 'none' },
} as const;

export type ToastKind = keyof typeof looks;

/** False, with nothing shown, when the system's toast cannot hold the words. */
export function showSystemToast(title: string, kind: ToastKind): boolean {
  if (title.length > MAX_LENGTH) return false;
  toast({ title, duration: SECONDS, from: 'top', ...looks[kind] });
  return true;
}
