import initialiseSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { Mutex } from 'async-mutex';
import { expose, proxy } from 'comlink';

import type {
  DatabaseDriver,
  SqlConnection,
  SqlValue,
} from '../../src/interfaces/DatabaseDriver';

/** Each database needs one pool file for itself and one for its log. */
const FILES_PER_DATABASE = 2;

// The pool never replays a rollback journal, so a reload during a write needs WAL.
// WAL needs the exclusive locking mode here, and fixes `auto_vacuum` for good.
const OPENING_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;`;

// One worker at a time can hold the pool's files. The lock lasts as long as this
// worker, so a reloaded page or a second tab waits until the files are free.
const poolPromise = new Promise<SAHPoolUtil>(resolve => {
  navigator.locks.request('sqlitePool', () => {
    resolve(
      initialiseSqlite().then(sqlite => sqlite.installOpfsSAHPoolVfs({})),
    );
    return new Promise(() => {});
  });
});

// The pool has no file locks, so a connection waits until the previous one has closed.
const locksByName = new Map<string, Mutex>();

/** sqlite-wasm has no SQLCipher, so the key is unused and the files are plaintext. */
const driver: DatabaseDriver = {
  async openDatabase(name) {
    const lock = locksByName.get(name) ?? new Mutex();
    locksByName.set(name, lock);
    const releaseLock = await lock.acquire();
    const pool = await poolPromise;
    await pool.reserveMinimumCapacity(
      (pool.getFileCount() + 1) * FILES_PER_DATABASE,
    );
    const database = new pool.OpfsSAHPoolDb(`/${name}`);
    database.exec(OPENING_PRAGMAS);
    return proxy<SqlConnection>({
      executeStatement: async (statement, parameters = []) =>
        database.selectArrays(
          statement,
          parameters.length > 0 ? parameters : undefined,
        ) as SqlValue[][],
      async close() {
        database.close();
        releaseLock();
      },
    });
  },
  async hasDatabase(name) {
    return (await poolPromise).getFileNames().includes(`/${name}`);
  },
  async deleteDatabase(name) {
    const pool = await poolPromise;
    pool.unlink(`/${name}`);
    pool.unlink(`/${name}-wal`);
  },
};

expose(driver);
