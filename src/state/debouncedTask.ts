export interface DebouncedTask {
  /** Runs the task once `delayMs` have passed without another call. */
  schedule: () => void;
  /** Runs a scheduled task at once. */
  flush: () => void;
  cancel: () => void;
}

/** Runs never overlap, so an older run cannot finish after a newer one. A failed run is logged and dropped. */
export function createDebouncedTask(
  name: string,
  runTask: () => Promise<void>,
  delayMs: number,
): DebouncedTask {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  function cancel(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function flush(): void {
    if (timeoutId === undefined) return;
    cancel();
    lastRun = lastRun.then(runTask).catch((error: unknown) => console.error(`${name} failed`, error));
  }

  function schedule(): void {
    cancel();
    timeoutId = setTimeout(flush, delayMs);
  }

  return { schedule, flush, cancel };
}
