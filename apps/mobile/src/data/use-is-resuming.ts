import { useEffect, useState } from 'react';
import { withTimeLimit } from '../platform/time-limit';
import { hasForgottenSession, resumeSession } from './session';

const MAX_WAIT_MS = 4_000;

/** True for the moment that it takes to ask for a forgotten session, so that a link opens signed in. */
export function useIsResuming(): boolean {
  const [isResuming, setIsResuming] = useState(hasForgottenSession);
  useEffect(() => {
    if (!isResuming) return;
    const settled = Promise.allSettled([resumeSession()]);
    void withTimeLimit(MAX_WAIT_MS, settled).then(() => setIsResuming(false));
  }, [isResuming]);
  return isResuming;
}
