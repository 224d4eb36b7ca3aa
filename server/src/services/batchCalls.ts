/**
 * Runs `operation` serially, and shares each run among the calls that were waiting when it began.
 * A call never joins a run in progress, whose result could predate the call.
 */
export function batchCalls<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | undefined;

  return () => {
    if (!queuedRun) {
      queuedRun = previousRun.then(() => {
        queuedRun = undefined;
        return operation();
      });
      previousRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}
