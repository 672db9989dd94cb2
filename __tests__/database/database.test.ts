import { sql } from 'drizzle-orm';

import { createDatabase } from '../../src/database/database';
import { FakeDatabaseDriver } from '../../test/fakes/fakeDatabaseDriver';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)'];

function openConnection() {
  return new FakeDatabaseDriver().openDatabase('test.db', 'key');
}

function insertNote(executor, text) {
  return executor.run(sql`INSERT INTO notes (text) VALUES (${text})`);
}

function listNotes(database) {
  return database.runQuery(executor =>
    executor.values(sql`SELECT * FROM notes`),
  );
}

it('rolls back a failed transaction and keeps a concurrent one', async () => {
  const database = await createDatabase(await openConnection(), [CREATE_NOTES]);

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await insertNote(transaction, 'failed');
      throw new Error('failure after the insert');
    }),
    database.runTransaction(transaction => insertNote(transaction, 'kept')),
  ]);

  expect(await listNotes(database)).toEqual([['kept']]);
});

it('applies only the migrations that a stored database lacks', async () => {
  const connection = await openConnection();
  const firstRelease = await createDatabase(connection, [CREATE_NOTES]);
  await firstRelease.runTransaction(transaction =>
    insertNote(transaction, 'stored'),
  );

  const secondRelease = await createDatabase(connection, [
    CREATE_NOTES,
    ['ALTER TABLE notes ADD author TEXT'],
  ]);

  expect(await listNotes(secondRelease)).toEqual([['stored', null]]);
});

it('leaves the schema unchanged when a migration fails', async () => {
  const connection = await openConnection();

  await expect(
    createDatabase(connection, [[...CREATE_NOTES, 'NOT SQL']]),
  ).rejects.toThrow('syntax error');

  expect(
    await connection.executeStatement('SELECT name FROM sqlite_schema'),
  ).toEqual([]);
});

it('refuses a database written by a later release', async () => {
  const connection = await openConnection();
  await createDatabase(connection, [CREATE_NOTES]);

  await expect(createDatabase(connection, [])).rejects.toThrow(
    'user_version 1',
  );
});
