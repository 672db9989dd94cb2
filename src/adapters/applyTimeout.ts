/** Bounds a native call that can fail without settling its promise. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () =>
        reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}
