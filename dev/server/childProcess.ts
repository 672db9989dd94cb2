import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { waitUntil } from '../waitUntil';

export interface RunningProcess {
  pid: number | undefined;
  exited: Promise<unknown>;
  assertRunning(): void;
  stop(): Promise<void>;
}

const STOP_TIMEOUT_MS = 10_000;

/** Prints each line of the process's output after `[name]`. */
export function startProcess(
  name: string,
  executable: string,
  args: string[],
  options: Pick<SpawnOptions, 'cwd' | 'env'>,
): RunningProcess {
  const child = spawn(executable, args, options);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      if (line.trim() !== '') {
        process.stdout.write(`[${name}] ${line}\n`);
      }
    });
  }
  const exited = once(child, 'exit');

  return {
    pid: child.pid,
    exited,
    assertRunning() {
      const exitStatus = child.exitCode ?? child.signalCode;
      if (exitStatus !== null) {
        throw new Error(`process ${name} exited with status ${exitStatus}`);
      }
    },
    async stop() {
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      child.kill();
      await exited;
      clearTimeout(timer);
    },
  };
}

/** Resolves once `url` responds, and rejects if `server` exits first. */
export async function waitUntilServing(
  server: RunningProcess,
  url: string,
): Promise<void> {
  await waitUntil(`a response from ${url}`, () => {
    server.assertRunning();
    return fetch(url).catch(() => undefined);
  });
}
