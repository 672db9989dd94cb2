type Cleanup = () => Promise<unknown>;

/** The part of `AsyncDisposableStack` that is needed here; Node 20 lacks it. */
export interface CleanupStack {
  defer(cleanup: Cleanup): void;
  /** Runs each deferred function once, last first, also after one of them rejects. */
  dispose(): Promise<void>;
}

function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];
  return {
    defer: cleanup => cleanups.unshift(cleanup),
    async dispose() {
      const errors: unknown[] = [];
      for (const cleanup of cleanups.splice(0)) {
        await cleanup().catch(error => errors.push(error));
      }
      if (errors.length > 0) {
        throw errors[0];
      }
    },
  };
}

/** Adds `stop` to the result of `start`. If `start` fails, stops what it had started. */
export async function startWithCleanup<Started>(
  start: (cleanupStack: CleanupStack) => Promise<Started>,
): Promise<Started & { stop(): Promise<void> }> {
  const cleanupStack = createCleanupStack();
  try {
    return { ...(await start(cleanupStack)), stop: cleanupStack.dispose };
  } catch (error) {
    await cleanupStack.dispose();
    throw error;
  }
}
