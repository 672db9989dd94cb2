import { spawnSync } from 'node:child_process';
import { userInfo } from 'node:os';
import { Client, defaults, escapeIdentifier } from 'pg';

import { BACKEND_DIRECTORY, DATABASE_URL } from './environment';
import { findPython } from './python';
import { SetupError } from './SetupError';

// As in libpq, a URL with no user means the system user. pg only reads $USER.
defaults.user = userInfo().username;

/** Returns the URL of `databaseName` on the server at `DATABASE_URL`. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Creates the database if it is absent, and applies the migrations. */
export function prepareDatabase(databaseUrl: string): void {
  const { status, stderr } = spawnSync(
    findPython(),
    ['-m', 'app.cli', 'prepare-database'],
    {
      cwd: BACKEND_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    throw new SetupError(stderr.trim());
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(
      `DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`,
    );
  } finally {
    await client.end();
  }
}
