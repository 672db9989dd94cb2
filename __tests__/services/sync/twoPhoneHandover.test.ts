import { createPhonePair, syncPhones } from '../../../test/createTestPhone';
import { completeReport } from '../../../test/scenarios';
import { addCheckin, getReportRecord } from '../../../test/syncScenarios';

async function checkInOnPhoneA() {
  const pair = await createPhonePair();
  const rental = await addCheckin(pair.phoneA);
  await pair.phoneA.syncNow();
  return { ...pair, ...rental };
}

it('builds the differential PDF offline on a phone that has synced the check-in', async () => {
  const { phoneB, rentalId } = await checkInOnPhoneA();
  await phoneB.syncNow();
  await phoneB.setConnected(false);

  const id = await completeReport(phoneB, rentalId, 'checkout');

  expect(await getReportRecord(phoneB, id)).toMatchObject({
    diffPdfMediaId: expect.any(String),
  });
});

describe('when the check-in photos have not reached the second phone', () => {
  async function checkOutWithoutCheckinPhotos() {
    const { server, phoneB, rentalId } = await checkInOnPhoneA();
    const endFault = server.dropRequests({ route: 'GET /media' });
    await phoneB.syncNow();
    const id = await completeReport(phoneB, rentalId, 'checkout');
    await phoneB.syncNow();
    return { phoneB, id, endFault };
  }

  it('finalises the check-out', async () => {
    const { phoneB, id } = await checkOutWithoutCheckinPhotos();

    expect(await getReportRecord(phoneB, id)).toMatchObject({
      status: 'finalised',
      diffPdfMediaId: null,
    });
  });

  it('builds the differential PDF once they arrive', async () => {
    const { phoneB, id, endFault } = await checkOutWithoutCheckinPhotos();

    endFault();
    await phoneB.syncNow();

    expect(await getReportRecord(phoneB, id)).toMatchObject({
      diffPdfMediaId: expect.any(String),
    });
  });
});

it('shows on both phones when the server received the report', async () => {
  const { phoneA, phoneB, reportId } = await checkInOnPhoneA();

  await phoneB.syncNow();

  for (const { services } of [phoneA, phoneB]) {
    const { receivedAt } = await services.reports.getReport(reportId);
    expect(receivedAt).toBe('2027-06-05T08:00:00.000Z');
  }
});

it('refuses a downloaded photo whose hash differs from the signed one', async () => {
  const { server, phoneB, photo } = await checkInOnPhoneA();
  const { media } = server.getAccount();
  const otherFile = [...media.values()].at(-1)!;
  media.set(photo.mediaId, otherFile);

  await expect(phoneB.services.media.loadContent(photo)).rejects.toMatchObject({
    code: 'mediaUnavailable',
  });
});

it.each([
  ['lost', { status: 404, code: 'notFound' }],
  ['unreachable', { status: 404 }],
  ['unreachable', { status: 503 }],
] as const)('reports a photo as %s after %j', async (reason, refusal) => {
  const { server, phoneB, photo } = await checkInOnPhoneA();
  server.refuseRequests(refusal);

  await expect(phoneB.services.media.loadContent(photo)).rejects.toMatchObject({
    reason,
  });
});

it('shows one cover on both phones for two reports signed at the same time', async () => {
  const { phoneA, phoneB, rentalId, vehicleId } = await checkInOnPhoneA();
  await phoneB.syncNow();
  phoneB.adapters.clock.timeMs = phoneA.adapters.clock.timeMs;
  await completeReport(phoneA, rentalId, 'checkout');
  await completeReport(phoneB, rentalId, 'checkout');

  await syncPhones(phoneA, phoneB);

  const { cover } = await phoneA.services.fleet.getVehicle(vehicleId);
  expect(await phoneB.services.fleet.getVehicle(vehicleId)).toMatchObject({
    cover,
  });
});
