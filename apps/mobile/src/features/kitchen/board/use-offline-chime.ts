import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOnline } from '../../../data/connection';
import { playOnce } from '../../../platform/sound';

const REPEAT_MS = 60_000;

/** A board that is cut off is silent just like one with no orders, so it says so aloud. */
export function useOfflineChime(): void {
  const isCutOff = !useIsOnline();
  const isWatched = useIsFocused();

  useEffect(() => {
    if (!isCutOff || !isWatched) return;
    playOnce('notice');
    const timer = setInterval(() => playOnce('notice'), REPEAT_MS);
    return () => clearInterval(timer);
  }, [isCutOff, isWatched]);
}
