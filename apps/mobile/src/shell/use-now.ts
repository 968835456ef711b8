import { useEffect, useState } from 'react';
import { serverNow } from '../data/server-time';

/** The server's time, ticking. Call it in the small component that shows it, not in a screen. */
export function useNow(everySeconds: number): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everySeconds * 1000);
    return () => clearInterval(timer);
  }, [everySeconds]);
  return now;
}
