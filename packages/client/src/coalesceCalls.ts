/**
 * Returns a function that runs `task` one call at a time. Calls made during a run share one further
 * run, so each caller's promise settles after a run that began after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    nextRun = null;
    activeRun = task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  }

  return () => {
    if (nextRun !== null) return nextRun;
    if (activeRun === null) return startRun();
    nextRun = activeRun.then(startRun, startRun);
    return nextRun;
  };
}
