const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 90_000;

/** Polls `findValue` until it resolves to a value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  findValue: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await findValue();
    if (value !== undefined) {
      return value;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(
    `timed out after ${TIMEOUT_MS} ms waiting for ${description}`,
  );
}
