import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Browsers read out `role="alert"` by themselves; a phone's screen reader has to be told. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
