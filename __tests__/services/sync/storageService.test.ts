import { buildMediaKey } from '../../../src/database/mediaStore';
import type { MediaReference } from '../../../src/domain/entities/fields';
import { DAY_MS } from '../../../src/domain/time';
import { createPhonePair } from '../../../test/createTestPhone';
import { encodeFakeImage } from '../../../test/fakes/fakeImageProcessor';
import { withPhoneStorage } from '../../../test/replicas';
import { completeReport, getDocument } from '../../../test/scenarios';
import { addCheckin, getReportRecord } from '../../../test/syncScenarios';
import type { TestPhone } from '../../../test/testPhone';

async function syncCheckin() {
  const { server, phoneA: phone } = await createPhonePair();
  const checkin = await addCheckin(phone);
  await phone.syncNow();
  return { server, phone, ...checkin };
}

async function syncClosedRental() {
  const rental = await syncCheckin();
  await completeReport(rental.phone, rental.rentalId, 'checkout');
  await rental.phone.syncNow();
  return rental;
}

function freeSpaceAfterDays(phone: TestPhone, dayCount: number) {
  phone.server.clock.timeMs += dayCount * DAY_MS;
  phone.adapters.clock.timeMs += dayCount * DAY_MS;
  return phone.services.storage.freeSpace();
}

function hasStoredFile(phone: TestPhone, { mediaId }: MediaReference) {
  return withPhoneStorage(phone, ({ mediaStore }) =>
    mediaStore.hasContent(buildMediaKey(mediaId)),
  );
}

it('counts stored files in the bytes used', async () => {
  const { phone } = await syncCheckin();
  const { branding, storage } = phone.services;
  const byteCountBefore = await storage.getUsedByteCount();
  const image = encodeFakeImage({ label: 'x'.repeat(100_000) });

  await branding.importLogo(phone.adapters.fileStore.addFile('logo', image));

  expect(await storage.getUsedByteCount()).toBeGreaterThan(
    byteCountBefore + 100_000,
  );
});

it('removes a photo of a closed rental that was uploaded over 30 days ago', async () => {
  const { phone, photo } = await syncClosedRental();

  const freedByteCount = await freeSpaceAfterDays(phone, 31);

  expect(await hasStoredFile(phone, photo)).toBe(false);
  expect(freedByteCount).toBeGreaterThan(0);
});

it('downloads a removed photo on demand', async () => {
  const { phone, photo } = await syncClosedRental();
  const content = await phone.services.media.loadContent(photo);

  await freeSpaceAfterDays(phone, 31);

  expect(await phone.services.media.loadContent(photo)).toEqual(content);
});

it('keeps files that were uploaded 30 days ago', async () => {
  const { phone } = await syncClosedRental();

  expect(await freeSpaceAfterDays(phone, 30)).toBe(0);
});

it('keeps recent files when the clock is a year ahead', async () => {
  const { phone } = await syncClosedRental();
  phone.adapters.clock.timeMs += 365 * DAY_MS;

  expect(await freeSpaceAfterDays(phone, 0)).toBe(0);
});

it('keeps the files of an active rental', async () => {
  const { phone } = await syncCheckin();

  expect(await freeSpaceAfterDays(phone, 31)).toBe(0);
});

it('keeps a photo that the server does not confirm', async () => {
  const { server, phone, photo } = await syncClosedRental();
  server.getAccount().media.delete(photo.mediaId);

  await freeSpaceAfterDays(phone, 31);

  expect(await hasStoredFile(phone, photo)).toBe(true);
});

it('keeps the cover of each report', async () => {
  const { phone, reportId } = await syncClosedRental();
  const { cover } = await getReportRecord(phone, reportId);

  await freeSpaceAfterDays(phone, 31);

  expect(await hasStoredFile(phone, cover!)).toBe(true);
});

it('keeps the photo of known damage', async () => {
  const { phone, rentalId } = await syncCheckin();
  const checkoutId = await completeReport(phone, rentalId, 'checkout', {
    damage: { Rear: 'Dent' },
  });
  const { photos } = await getDocument(phone, checkoutId);
  await phone.syncNow();

  await freeSpaceAfterDays(phone, 31);

  expect(await hasStoredFile(phone, photos[0]!)).toBe(true);
});

it('refuses while offline', async () => {
  const { phone } = await syncCheckin();
  await phone.setConnected(false);

  await expect(phone.services.storage.freeSpace()).rejects.toMatchObject({
    code: 'offline',
  });
});
