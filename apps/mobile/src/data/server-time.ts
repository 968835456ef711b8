let offsetMs = 0;

/** Deadlines are the server's, and a cheap phone's own clock can be minutes out. */
export const serverNow = () => new Date(Date.now() + offsetMs);

export function learnServerTime(now: string): void {
  offsetMs = Date.parse(now) - Date.now();
}
