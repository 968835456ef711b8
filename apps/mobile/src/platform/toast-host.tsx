import type { CSSProperties, ReactNode } from 'react';
import { Platform, ToastAndroid } from 'react-native';

// burnt multiplies by 1,000 and hands the result to Android, which knows only SHORT and LONG.
export const TOAST_SECONDS = Platform.OS === 'android' ? ToastAndroid.LONG / 1000 : 4;

interface ToastLook {
  style: CSSProperties;
  /** How far above the window's lower edge. */
  bottom: number;
}

/** Mount once, at the root. Phones draw toasts natively, so it holds nothing there. */
export const ToastHost: (look: ToastLook) => ReactNode = () => null;
