import { createPhonePair, syncPhones } from '../../../test/createTestPhone';
import {
  createActiveRental,
  createFinalisedReport,
  readInspection,
  readReport,
} from '../../../test/handoverSteps';

async function checkInOnPhoneA() {
  const pair = await createPhonePair();
  const rental = await createActiveRental(pair.phoneA);
  await pair.phoneA.syncNow();
  return { ...pair, ...rental };
}

it('builds the differential PDF offline on a phone that has synced the check-in', async () => {
  const { phoneB, rentalId } = await checkInOnPhoneA();
  await phoneB.syncNow();
  await phoneB.setConnected(false);

  const id = await createFinalisedReport(phoneB, rentalId, 'checkout');
  await phoneB.services.pdfs.buildPdf({ kind: 'differential', id });

  expect(await readReport(phoneB, id)).toMatchObject({
    diffPdfMediaId: expect.any(String),
  });
});

describe('when the check-in photos have not reached the second phone', () => {
  async function checkOutWithoutCheckinPhotos() {
    const { server, phoneB, rentalId } = await checkInOnPhoneA();
    const endFault = server.dropRequests({ route: 'GET /media' });
    await phoneB.syncNow();
    const id = await createFinalisedReport(phoneB, rentalId, 'checkout');
    await phoneB.syncNow();
    return { phoneB, id, endFault };
  }

  it('finalises the check-out', async () => {
    const { phoneB, id } = await checkOutWithoutCheckinPhotos();

    expect(await readReport(phoneB, id)).toMatchObject({
      status: 'finalised',
      diffPdfMediaId: null,
    });
  });

  it('builds the differential PDF once they arrive', async () => {
    const { phoneB, id, endFault } = await checkOutWithoutCheckinPhotos();

    endFault();
    await phoneB.syncNow();

    expect(await readReport(phoneB, id)).toMatchObject({
      diffPdfMediaId: expect.any(String),
    });
  });
});

it('shows on both phones when the server received the report', async () => {
  const { phoneA, phoneB, checkinId } = await checkInOnPhoneA();

  await syncPhones(phoneB);

  for (const { services } of [phoneA, phoneB]) {
    const { receivedAt } = await services.reports.getReport(checkinId);
    expect(receivedAt).toBe('2027-06-05T08:00:00.000Z');
  }
});

it('refuses a downloaded photo whose hash differs from the signed one', async () => {
  const { server, phoneA, phoneB, checkinId } = await checkInOnPhoneA();
  const [photo, otherPhoto] = (await readInspection(phoneA, checkinId)).photos;
  const { media } = server.getAccount();
  media.set(photo!.mediaId, media.get(otherPhoto!.mediaId)!);

  await expect(phoneB.services.media.loadContent(photo!)).rejects.toMatchObject(
    { code: 'mediaUnavailable' },
  );
});

it.each([
  ['lost', { status: 404, code: 'notFound' }],
  ['unreachable', { status: 404 }],
  ['unreachable', { status: 503 }],
] as const)('reports a photo as %s after %j', async (reason, refusal) => {
  const { server, phoneA, phoneB, checkinId } = await checkInOnPhoneA();
  const [photo] = (await readInspection(phoneA, checkinId)).photos;
  server.refuseRequests(refusal);

  await expect(phoneB.services.media.loadContent(photo!)).rejects.toMatchObject(
    { reason },
  );
});
