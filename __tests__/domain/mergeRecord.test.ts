import type { SyncedRecord } from '../../src/domain/entities/records';
import { mergeRecord } from '../../src/domain/mergeRecord';
import mergeCases from '../../test/contracts/mergeCases.json';

it.each(mergeCases)('$name', ({ serverVersion, deviceVersion, expected }) => {
  // A case lists only the fields that the rule reads.
  const mergedRecord = mergeRecord(
    serverVersion as SyncedRecord,
    deviceVersion as SyncedRecord,
  );

  expect(mergedRecord).toStrictEqual(expected);
});
