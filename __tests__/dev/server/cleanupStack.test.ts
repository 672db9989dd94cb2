import { startWithCleanup } from '../../../dev/server/cleanupStack';

function startWithCleanups(...cleanups: (() => Promise<unknown>)[]) {
  return startWithCleanup(async cleanupStack => {
    cleanups.forEach(cleanup => cleanupStack.defer(cleanup));
    return {};
  });
}

function failCleanup() {
  return Promise.reject(new Error('browser did not launch'));
}

it('runs the cleanups in reverse order', async () => {
  const names: string[] = [];
  const { stop } = await startWithCleanups(
    async () => names.push('database'),
    async () => names.push('api'),
  );

  await stop();

  expect(names).toEqual(['api', 'database']);
});

it('runs the remaining cleanups after one fails, then rejects', async () => {
  const stopApi = jest.fn(async () => undefined);
  const { stop } = await startWithCleanups(stopApi, failCleanup);

  await expect(stop()).rejects.toThrow('browser did not launch');

  expect(stopApi).toHaveBeenCalledTimes(1);
});

it('runs the cleanups when the start fails', async () => {
  const stopApi = jest.fn(async () => undefined);

  await expect(
    startWithCleanup(async cleanupStack => {
      cleanupStack.defer(stopApi);
      throw new Error('port is in use');
    }),
  ).rejects.toThrow('port is in use');

  expect(stopApi).toHaveBeenCalledTimes(1);
});
