/** The state of this one process, for readiness and metrics. */
export interface Instance {
  /** Set once it has been told to stop. */
  isDraining: boolean;
  /** False while it cannot hear the other instances' live events. */
  isListening: () => boolean;
  waitingQueries: () => number;
}
