/** Wraps `task` so that its runs never overlap. All calls that arrive during a run share one following run. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | undefined;
  return () => {
    if (!nextRun) {
      nextRun = lastRun.then(() => {
        nextRun = undefined;
        return task();
      });
      lastRun = Promise.allSettled([nextRun]);
    }
    return nextRun;
  };
}
