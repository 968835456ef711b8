/** A reason not to start that the operator can fix. The CLI prints its message as one line. */
export class StartupError extends Error {
  override name = 'StartupError';
}
