import { createDatabase } from '../../src/database/database';
import { RECORD_MIGRATIONS } from '../../src/database/migrations/index.generated';
import { getMedia } from '../../src/database/repositories/mediaRepository';
import { FakeDatabaseDriver } from '../../test/fakes/fakeDatabaseDriver';

it('never treats a file from schema version 2 as local-only', async () => {
  const connection = await new FakeDatabaseDriver().openDatabase(
    'test.db',
    'key',
  );
  await createDatabase(connection, RECORD_MIGRATIONS.slice(0, 2));
  await connection.executeStatement(`
    INSERT INTO media (id, mime, sha256, byte_count, upload_state)
    VALUES ('photo', 'image/jpeg', 'hash', 1, 'pending')`);

  const database = await createDatabase(connection, RECORD_MIGRATIONS);

  const media = await database.runQuery(executor =>
    getMedia(executor, 'photo'),
  );
  expect(media.isLocalOnly).toBe(false);
});
