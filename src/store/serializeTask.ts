/**
 * Wraps `run` so that its runs never overlap. Calls made during a run share one follow-up run, so
 * each caller awaits a run that started after its call.
 */
export function serializeTask(run: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function startRun(): Promise<void> {
    isQueued = false;
    return run();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
