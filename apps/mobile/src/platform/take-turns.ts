const lastInLine = new Map<string, Promise<unknown>>();

/** Runs the tasks of one name in the order given, each after the one before has settled. */
export function takeTurns<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  const result = (lastInLine.get(name) ?? Promise.resolve()).then(task);
  lastInLine.set(name, Promise.allSettled([result]));
  return result;
}
