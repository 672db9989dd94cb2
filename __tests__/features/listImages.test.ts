import { buildMediaKey } from '../../src/database/mediaStore';
import { createTestPhone } from '../../test/createTestPhone';
import { openScreen, pressControl, renderApp } from '../../test/renderApp';
import { addRental, completeReport } from '../../test/scenarios';
import type { TestPhone } from '../../test/testPhone';

/** Returns a set that receives the key of each file read through a later connection. */
function recordMediaReads({ adapters: { databaseDriver } }: TestPhone) {
  const mediaKeys = new Set();
  const openDatabase = databaseDriver.openDatabase.bind(databaseDriver);
  databaseDriver.openDatabase = async (name, keyHex) => {
    const connection = await openDatabase(name, keyHex);
    return {
      ...connection,
      executeStatement(statement, parameters) {
        if (/^select .*"base64"/.test(statement)) {
          mediaKeys.add(parameters?.[0]);
        }
        return connection.executeStatement(statement, parameters);
      },
    };
  };
  return mediaKeys;
}

async function launchWithDamagedVan() {
  const phone = await createTestPhone();
  const { rentalId, vehicleId } = await addRental(phone);
  const reportId = await completeReport(phone, rentalId, 'checkin', {
    damage: { Rear: 'Dent' },
  });
  await phone.syncNow();
  const details = await phone.services.reports.getReport(reportId);
  const mediaKeys = recordMediaReads(phone);
  await renderApp(phone);
  return { ...details, vehicleId, mediaKeys };
}

it('loads only covers in the five tabs', async () => {
  const { report, mediaKeys } = await launchWithDamagedVan();

  for (const name of ['Rentals', 'Fleet', 'Renters', 'History']) {
    await pressControl(name, 'tab');
  }

  expect([...mediaKeys]).toEqual([buildMediaKey(report.cover!.mediaId)]);
});

it.each(['Vehicle', 'DamageHistory', 'Report'] as const)(
  'loads thumbnails and no original photo on the %s screen',
  async routeName => {
    const { report, document, vehicleId, mediaKeys } =
      await launchWithDamagedVan();
    const listLoadedPhotos = (variant: string) =>
      document.photos.filter(({ mediaId }) =>
        mediaKeys.has(buildMediaKey(mediaId, variant)),
      );

    await openScreen(routeName, { vehicleId, reportId: report.id });

    expect(listLoadedPhotos('thumbnail')).not.toEqual([]);
    expect(listLoadedPhotos('original')).toEqual([]);
  },
);
