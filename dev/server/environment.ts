import { join } from 'node:path';

export const LOOPBACK_HOST = '127.0.0.1';
export const PROJECT_DIRECTORY = join(__dirname, '../..');
export const BACKEND_DIRECTORY = join(PROJECT_DIRECTORY, 'backend');
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost/vanproof';
