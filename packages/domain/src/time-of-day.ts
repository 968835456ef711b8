const TYPED_TIME = /^(\d{1,2})[:.]?(\d\d)?\s*(?:([apnm])\.?[mn]?\.?)?$/;

/** Reads `9`, `930`, `9:30 pm` or `21.30` as `HH:mm`. With no am or pm it is the 24-hour clock. */
export function parseTimeOfDay(typed: string): string | null {
  const [, hourText, minutes = '00', suffix] = TYPED_TIME.exec(typed.trim().toLowerCase()) ?? [];
  let hour = Number(hourText);
  if (suffix) {
    // "12 nn" and "12 mn" are how noon and midnight are written in the Philippines.
    const isWritten = suffix === 'a' || suffix === 'p' ? hour >= 1 && hour <= 12 : hour === 12;
    if (!isWritten) return null;
    hour = (hour % 12) + (suffix === 'p' || suffix === 'n' ? 12 : 0);
  }
  const isOnClock = Number(minutes) < 60 && (hour < 24 || (hour === 24 && minutes === '00'));
  return isOnClock ? `${String(hour % 24).padStart(2, '0')}:${minutes}` : null;
}
