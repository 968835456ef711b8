/** The cause of a failure, in words that fit inside a one-line message. */
export function describeFailure(error: unknown): string {
  if (typeof error !== 'object' || error === null) return String(error);
  // A host with several addresses fails with one error for each, and no message of its own.
  if ('errors' in error && Array.isArray(error.errors)) return describeFailure(error.errors[0]);
  return 'message' in error ? String(error.message) : 'unknown cause';
}
