import { createDatabaseDriver } from '../../src/adapters/databaseDriver';

const KEY_HEX = 'ab'.repeat(32);

function createFixture({
  isSqlCipher = true,
  cipherRows = [['4.6.1']],
  paths = [],
} = {}) {
  const existingPaths = new Set(paths);
  const database = {
    executeRaw: async (statement, parameters) => ({
      rawRows:
        statement === 'PRAGMA cipher_version' ? cipherRows : [parameters],
    }),
    closeAsync: jest.fn(),
  };
  const sqlite = {
    isSQLCipher: () => isSqlCipher,
    open: jest.fn(() => database),
  };
  const fileSystem = {
    DocumentDirectoryPath: '/files',
    mkdir: jest.fn(),
    exists: async path => existingPaths.has(path),
    unlink: async path => existingPaths.delete(path),
  };
  return {
    driver: createDatabaseDriver(sqlite, fileSystem),
    sqlite,
    fileSystem,
    existingPaths,
  };
}

it('opens the database with a raw SQLCipher key', async () => {
  const { driver, sqlite } = createFixture();

  await driver.openDatabase('records', KEY_HEX);

  expect(sqlite.open).toHaveBeenCalledWith({
    name: 'records',
    location: '/files/databases',
    encryptionKey: `x'${KEY_HEX}'`,
  });
});

it('excludes the database directory from backups', async () => {
  const { driver, fileSystem } = createFixture();

  await driver.openDatabase('records', KEY_HEX);

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/files/databases', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it.each(['', 'ab', 'z'.repeat(64)])('rejects the key "%s"', async keyHex => {
  const { driver } = createFixture();

  await expect(driver.openDatabase('records', keyHex)).rejects.toThrow(
    '64 hexadecimal digits',
  );
});

it('rejects a build without SQLCipher', async () => {
  const { driver } = createFixture({ isSqlCipher: false });

  await expect(driver.openDatabase('records', KEY_HEX)).rejects.toThrow(
    'without SQLCipher',
  );
});

it('rejects a build that linked plain SQLite', async () => {
  const { driver } = createFixture({ cipherRows: [] });

  await expect(driver.openDatabase('records', KEY_HEX)).rejects.toThrow(
    'SQLCipher is not linked',
  );
});

it('returns rows as arrays of column values', async () => {
  const connection = await createFixture().driver.openDatabase(
    'records',
    KEY_HEX,
  );

  expect(await connection.executeStatement('SELECT ?, ?', [1, 'a'])).toEqual([
    [1, 'a'],
  ]);
});

it('finds a database by its file', async () => {
  const { driver } = createFixture({ paths: ['/files/databases/records'] });

  expect(await driver.hasDatabase('records')).toBe(true);
  expect(await driver.hasDatabase('media')).toBe(false);
});

it('deletes only the named database and its write-ahead log', async () => {
  const { driver, existingPaths } = createFixture({
    paths: ['records', 'records-wal', 'media'].map(
      name => `/files/databases/${name}`,
    ),
  });

  await driver.deleteDatabase('records');

  expect([...existingPaths]).toEqual(['/files/databases/media']);
});
