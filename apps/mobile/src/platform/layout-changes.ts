const LOOK_EVERY_MS = 100;

/** Calls back whenever something may have moved. A phone tells a view only of moves within its parent. */
export function onPossibleMove(listener: () => void): () => void {
  const timer = setInterval(listener, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
