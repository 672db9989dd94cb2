export interface SingleFlight {
  /** Starts the task, or repeats it once after the current run. */
  requestRun(): void;
  isRunning(): boolean;
  waitUntilIdle(): Promise<void>;
}

/** Runs `task`, which must not reject, one run at a time. */
export function createSingleFlight(task: () => Promise<void>): SingleFlight {
  let isRequested = false;
  let completion: Promise<void> | null = null;

  async function runWhileRequested(): Promise<void> {
    while (isRequested) {
      isRequested = false;
      await task();
    }
    completion = null;
  }

  return {
    requestRun() {
      isRequested = true;
      // Starting asynchronously assigns `completion` before `task` can request a run.
      completion ??= Promise.resolve().then(runWhileRequested);
    },
    isRunning: () => completion !== null,
    waitUntilIdle: () => completion ?? Promise.resolve(),
  };
}
