import type { Point } from '@food-delivery/domain';
import { useEffect, useEffectEvent, useState } from 'react';

const STEPS = 20;
const STEP_MS = 50;

/** Follows a point in small steps, so that a marker travels to each new fix and does not jump. */
export function useGlide(target: Point | undefined): Point | undefined {
  const [shown, setShown] = useState<Point>();
  const { lat, lng } = target ?? {};
  const lastShown = useEffectEvent(() => shown);

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const from = lastShown() ?? { lat, lng };
    let step = lastShown() ? 0 : STEPS - 1;
    const timer = setInterval(() => {
      const left = 1 - ++step / STEPS;
      setShown({ lat: lat + (from.lat - lat) * left, lng: lng + (from.lng - lng) * left });
      if (step === STEPS) clearInterval(timer);
    }, STEP_MS);
    return () => clearInterval(timer);
  }, [lat, lng]);

  return target && (shown ?? target);
}
