import { execFileSync } from 'node:child_process';

import { BACKEND_DIRECTORY } from './environment';
import { SetupError } from './SetupError';

const PRINT_EXECUTABLE = 'import celery, sys; print(sys.executable)';

let pythonPath: string | undefined;

/** Returns the interpreter of the server's environment. Poetry is slow to start, so it is asked once. */
export function findPython(): string {
  try {
    pythonPath ??= execFileSync(
      'poetry',
      ['run', 'python', '-c', PRINT_EXECUTABLE],
      {
        cwd: BACKEND_DIRECTORY,
        encoding: 'utf8',
        stdio: 'pipe',
      },
    ).trim();
    return pythonPath;
  } catch {
    throw new SetupError(
      "The server's packages are missing. With Poetry installed, run: poetry -C backend install",
    );
  }
}
