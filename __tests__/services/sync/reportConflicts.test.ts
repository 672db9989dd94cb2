import { writeRecord } from '../../../src/database/repositories/writeRecord';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import { createPhonePair, syncPhones } from '../../../test/createTestPhone';
import { runPhoneTransaction } from '../../../test/replicas';
import {
  addZonePhoto,
  completeReport,
  getDocument,
  prepareDraft,
  signReport,
} from '../../../test/scenarios';
import {
  addOneZoneRental,
  getReportRecord,
  listRenterNames,
  listSyncLog,
  signCheckin,
} from '../../../test/syncScenarios';

async function shareRental() {
  const pair = await createPhonePair();
  const rental = await addOneZoneRental(pair.phoneA);
  await syncPhones(pair.phoneA, pair.phoneB);
  return { ...pair, ...rental };
}

/** Phone A is the author of a complete check-in draft that both phones hold. */
async function shareDraft() {
  const shared = await shareRental();
  const { phoneA, phoneB, rentalId } = shared;
  const draftId = await prepareDraft(phoneA, rentalId);
  await syncPhones(phoneA, phoneB);
  return { ...shared, draftId };
}

it('keeps a signed report when a delete of its draft is pushed later', async () => {
  const { phoneA, phoneB, draftId } = await shareDraft();
  await signReport(phoneA, draftId);
  const signedContent = await getDocument(phoneA, draftId);
  await phoneB.services.drafts.deleteDraft(draftId);

  await syncPhones(phoneA, phoneB);

  expect(await getReportRecord(phoneB, draftId)).toMatchObject({
    signedContent,
  });
});

it('keeps an unsent signed report when it pulls the tombstone of its draft', async () => {
  const { server, phoneA, phoneB, draftId } = await shareDraft();
  await phoneB.services.drafts.deleteDraft(draftId);
  await phoneB.syncNow();
  await signReport(phoneA, draftId);
  const signedContent = await getDocument(phoneA, draftId);

  server.dropRequests({ route: 'POST /sync/push' });
  await phoneA.syncNow();

  expect(await getReportRecord(phoneA, draftId)).toMatchObject({
    signedContent,
  });
});

it('keeps two drafts when one phone continues a draft while its author adds a photo', async () => {
  const { phoneA, phoneB, draftId } = await shareDraft();
  const [sharedPhoto] = (await getDocument(phoneA, draftId)).photos;
  const copyId = await phoneB.services.drafts.continueDraft(draftId);
  const photoOfB = await addZonePhoto(phoneB, copyId, 'Rear');
  const photoOfA = await addZonePhoto(phoneA, draftId, 'Rear');

  await syncPhones(phoneB, phoneA);

  expect(await getReportRecord(phoneB, draftId)).toMatchObject({
    deleted: false,
    draftContent: { photos: [sharedPhoto, photoOfA] },
  });
  expect(await getReportRecord(phoneA, copyId)).toMatchObject({
    deleted: false,
    draftContent: { photos: [sharedPhoto, photoOfB] },
  });
});

it('shows the later of two signed check-ins as a duplicate', async () => {
  const { phoneA, phoneB, rentalId } = await shareRental();
  const earlierId = await signCheckin(phoneA, rentalId);
  await phoneB.advanceTime(MINUTE_MS);
  const laterId = await signCheckin(phoneB, rentalId);

  await syncPhones(phoneB, phoneA);

  const { getReport } = phoneB.services.reports;
  expect((await getReport(earlierId)).isDuplicate).toBe(false);
  expect((await getReport(laterId)).isDuplicate).toBe(true);
});

it.each(['cancelRental', 'deleteRental'] as const)(
  'keeps a rental active after a concurrent %s',
  async action => {
    const { phoneA, phoneB, rentalId } = await shareRental();
    await completeReport(phoneB, rentalId);
    await phoneA.services.rentals[action](rentalId);

    await syncPhones(phoneB, phoneA);

    const { status } = await phoneA.services.rentals.getRental(rentalId);
    expect(status).toBe('active');
  },
);

describe('when one phone deletes the renter and the vehicle while another signs', () => {
  async function deletePartiesDuringSigning() {
    const { phoneA, phoneB, rentalId, renterId, vehicleId } =
      await shareRental();
    await signCheckin(phoneB, rentalId);
    await phoneA.services.rentals.deleteRental(rentalId);
    await phoneA.services.renters.deleteRenter(renterId);
    await phoneA.services.fleet.removeVehicle(vehicleId);
    await syncPhones(phoneA, phoneB);
    return { phoneA, vehicleId };
  }

  it('lists the renter', async () => {
    const { phoneA } = await deletePartiesDuringSigning();

    expect(await listRenterNames(phoneA)).toEqual(['Camille Martin']);
  });

  it('shows the vehicle as archived', async () => {
    const { phoneA, vehicleId } = await deletePartiesDuringSigning();

    const { isArchived } = await phoneA.services.fleet.getVehicle(vehicleId);
    expect(isArchived).toBe(true);
  });
});

describe('when stale edits follow a check-out', () => {
  async function editAfterCheckout() {
    const { phoneA, phoneB, rentalId, vehicleId } = await shareRental();
    await completeReport(phoneA, rentalId);
    await completeReport(phoneA, rentalId, 'checkout');
    await phoneB.advanceTime(DAY_MS);
    await phoneB.services.rentals.updateRental(rentalId, { notes: 'Stale' });
    await phoneB.services.fleet.updateVehicle(vehicleId, { name: 'Stale' });
    await syncPhones(phoneA, phoneB);
    return { services: phoneA.services, rentalId, vehicleId };
  }

  it('keeps the rental closed', async () => {
    const { services, rentalId } = await editAfterCheckout();

    expect(await services.rentals.getRental(rentalId)).toMatchObject({
      rental: { notes: 'Stale' },
      status: 'closed',
    });
  });

  it('keeps the signed odometer reading', async () => {
    const { services, vehicleId } = await editAfterCheckout();

    expect(await services.fleet.getVehicle(vehicleId)).toMatchObject({
      vehicle: { name: 'Stale' },
      currentOdometerKm: 45_620,
    });
  });
});

it('keeps sentAt from one phone and the differential PDF from another', async () => {
  const { phoneA, phoneB, rentalId } = await shareRental();
  await completeReport(phoneA, rentalId);
  phoneA.adapters.pdfRenderer.failure = new Error('renderer is unavailable');
  const id = await completeReport(phoneA, rentalId, 'checkout');
  await syncPhones(phoneA, phoneB);
  await phoneA.services.sharing.markAsSent({ kind: 'report', id });
  await phoneB.services.pdfs.buildPdf({ kind: 'differential', id });

  await syncPhones(phoneA, phoneB);

  expect(await getReportRecord(phoneA, id)).toMatchObject({
    sentAt: expect.any(String),
    diffPdfMediaId: expect.any(String),
  });
});

it('refers to the PDF that reaches the server first when both phones build one', async () => {
  const { phoneA, phoneB, rentalId } = await shareRental();
  const id = await signCheckin(phoneA, rentalId);
  phoneA.adapters.pdfRenderer.failure = new Error('renderer is unavailable');
  await syncPhones(phoneA, phoneB);
  phoneA.adapters.pdfRenderer.failure = null;
  await phoneA.services.pdfs.buildPdf({ kind: 'report', id });
  await phoneB.services.pdfs.buildPdf({ kind: 'report', id });
  const reportOfB = await getReportRecord(phoneB, id);

  await syncPhones(phoneB, phoneA);

  expect(await getReportRecord(phoneA, id)).toEqual(reportOfB);
});

describe('when a cloned installation signs different content under one id', () => {
  async function signOnBothPhones() {
    const { phoneA, phoneB, draftId } = await shareDraft();
    const clonedDraft = {
      ...(await getReportRecord(phoneB, draftId)),
      authorDeviceId: phoneB.services.deviceId,
    };
    await runPhoneTransaction(phoneB, transaction =>
      writeRecord(transaction, 'report', clonedDraft),
    );
    await signReport(phoneA, draftId);
    await signReport(phoneB, draftId);
    const contentOfB = await getDocument(phoneB, draftId);
    await syncPhones(phoneA, phoneB);
    return { phoneB, draftId, contentOfB };
  }

  it('keeps its own version', async () => {
    const { phoneB, draftId, contentOfB } = await signOnBothPhones();

    expect(await getDocument(phoneB, draftId)).toEqual(contentOfB);
  });

  it('shows the rejection in the sync log', async () => {
    const { phoneB } = await signOnBothPhones();

    expect(await listSyncLog(phoneB)).toMatchObject([
      { state: 'failed', failureReason: 'signedContentChanged' },
    ]);
  });
});

it('knows later damage after a check-in from a phone whose clock is a year ahead', async () => {
  const { phoneA, phoneB, rentalId, vehicleId } = await shareRental();
  phoneA.adapters.clock.timeMs += 365 * DAY_MS;
  await completeReport(phoneA, rentalId);
  await syncPhones(phoneA, phoneB);

  await completeReport(phoneB, rentalId, 'checkout', {
    damage: { Rear: 'Dent' },
  });

  expect(
    await phoneB.services.condition.listZoneConditions(vehicleId),
  ).toMatchObject([{ knownDamage: { note: 'Dent' } }]);
});
