import { screen } from '@testing-library/react-native';

import { formatFingerprint } from '../../../src/domain/fingerprint';
import { createPhonePair, syncPhones } from '../../../test/createTestPhone';
import {
  closeApp,
  openScreen,
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {
  addAddendum,
  addRental,
  addVehicle,
  addZonePhoto,
  buildSignatureInput,
  completeReport,
  ALL_ROWS,
  getDocument,
  prepareDraft,
  signReport,
} from '../../../test/scenarios';

const RATES = {
  includedKmPerDay: 100,
  extraKmPriceCents: 30,
  fuelLitrePriceCents: 190,
};

let phone, otherPhone, vehicleId, rentalId;

beforeEach(async () => {
  ({ phoneA: phone, phoneB: otherPhone } = await createPhonePair());
  vehicleId = await addVehicle(phone, { levelKinds: ['freshWater'] });
  ({ rentalId } = await addRental(phone, { vehicleId, rates: RATES }));
});

async function launchAt(routeName, reportId) {
  await renderApp(phone);
  await openScreen(routeName, { reportId });
}

function expectTexts(...texts) {
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
}

describe('a signed report', () => {
  it('shows what was signed, not later edits', async () => {
    await phone.services.branding.updateBranding({ termsText: 'No pets.' });
    const reportId = await completeReport(phone, rentalId, 'checkin', {
      remarks: 'Two keys handed over',
      damage: { Roof: 'Hail dents' },
    });
    await phone.services.branding.updateBranding({
      termsText: 'Pets welcome.',
    });

    await launchAt('Report', reportId);

    expectTexts(
      '45,000',
      'Hail dents',
      'Two keys handed over',
      /Location 45.89920, 6.12940/,
      '€0.30',
      'No pets.',
      'Alex Roux',
    );
  });

  it('shows its fingerprint and when the server received it', async () => {
    await phone.setConnected(false);
    const reportId = await completeReport(phone, rentalId);
    const { report } = await phone.services.reports.getReport(reportId);
    await launchAt('Report', reportId);
    expectTexts(formatFingerprint(report.fingerprint), 'Not on the server yet');

    phone.server.clock.advanceTo('2027-06-05T08:03:00.000Z');
    await performAction(() => phone.adapters.networkMonitor.setConnected(true));

    expectTexts('Received by the server', '5 June 2027, 10:03');
  });

  it("shows a check-out's balance in its readings and in its settlement", async () => {
    await completeReport(phone, rentalId);
    const reportId = await completeReport(phone, rentalId, 'checkout', {
      fuelEighths: 5,
    });

    await launchAt('Report', reportId);

    expect(screen.getAllByText('€1,407.00')).toHaveLength(2);
  });

  it('shows that it was sent', async () => {
    await launchAt('Report', await completeReport(phone, rentalId));
    expectTexts('Not sent to the renter yet');

    await pressControl('Send to renter');
    await pressControl('Mark as sent');

    expectTexts('Sent to the renter');
  });

  it('exports the evidence', async () => {
    await launchAt('Report', await completeReport(phone, rentalId));

    await pressControl('Export evidence');

    expect(phone.adapters.shareSheet.sharedFiles).toMatchObject([
      { mime: 'application/zip' },
    ]);
  });

  it('explains that exporting needs a connection', async () => {
    await phone.setConnected(false);
    await launchAt('Report', await completeReport(phone, rentalId));

    await pressControl('Export evidence');

    expectTexts(/needs a connection/);
  });

  it('loads at most three thumbnails for each zone of a 100-photo report', async () => {
    const reportId = await prepareDraft(phone, rentalId);
    for (let photoCount = 8; photoCount < 100; photoCount += 1) {
      await addZonePhoto(phone, reportId, 'Rear');
    }
    await signReport(phone, reportId);

    await launchAt('Report', reportId);

    expect(screen.getAllByLabelText(/^Rear, photo \d of 93/)).toHaveLength(3);
    expectTexts('+90');
  });

  it('is marked as a duplicate when another phone signed first', async () => {
    await syncPhones(phone, otherPhone);
    await completeReport(otherPhone, rentalId);
    phone.adapters.clock.timeMs += 60_000;
    const reportId = await completeReport(phone, rentalId);
    await syncPhones(otherPhone, phone);

    await launchAt('Report', reportId);

    expectTexts('Duplicate report');
  });

  it.each(['Report', 'Comparison'])(
    'states on the %s screen that the renter did not sign',
    async routeName => {
      await completeReport(phone, rentalId);
      const reportId = await prepareDraft(phone, rentalId, 'checkout');
      await phone.services.signing.signAsOwner(reportId, buildSignatureInput());
      await phone.services.signing.signDeclaration(reportId, {
        ...buildSignatureInput('Noa Petit'),
        reason: 'absent',
        explanation: 'Keys left in the box',
      });

      await launchAt(routeName, reportId);

      expectTexts(
        'The renter did not sign: absent',
        /Noa Petit declares.*Keys left in the box/,
      );
    },
  );
});

describe("another phone's draft", () => {
  let reportId;

  async function listStoredReports() {
    await closeApp(phone);
    return phone.services.reports.searchReports({}, ALL_ROWS);
  }

  beforeEach(async () => {
    await syncPhones(phone, otherPhone);
    reportId = await prepareDraft(otherPhone, rentalId);
    await syncPhones(otherPhone, phone);
    await launchAt('Report', reportId);
  });

  it('moves to this phone', async () => {
    await pressControl('Continue here');

    expect(await listStoredReports()).toMatchObject([
      { status: 'draft', authorDeviceId: phone.services.deviceId },
    ]);
  });

  it('is deleted after confirmation', async () => {
    await pressControl('Delete');
    await pressControl('Delete draft');

    await screen.findByText('Draft deleted');
    expect(await listStoredReports()).toEqual([]);
  });

  it('says when the other phone has deleted it', async () => {
    await otherPhone.services.drafts.deleteDraft(reportId);
    await otherPhone.syncNow();

    await performAction(() => phone.adapters.device.setForeground(true));

    expectTexts('This draft is no longer here');
  });
});

describe('the comparison', () => {
  it('lists changed zones first, after the distance and fuel', async () => {
    await completeReport(phone, rentalId);
    const reportId = await completeReport(phone, rentalId, 'checkout', {
      fuelEighths: 5,
      damage: { Rear: 'Scratch' },
    });

    await launchAt('Comparison', reportId);

    expectTexts('620', '−3/8', '30 L', 'New damage', 'Scratch');
    expect(screen.getAllByText(/^(Front|Rear)$/)[0]).toHaveTextContent('Rear');
  });

  it('itemises the deposit', async () => {
    await completeReport(phone, rentalId);
    const reportId = await completeReport(phone, rentalId, 'checkout', {
      fuelEighths: 5,
    });

    await launchAt('Comparison', reportId);

    expectTexts('€1,500.00', '−€36.00', 'Fuel · 30 L × €1.90', '€1,407.00');
  });

  it('shows equipment that went missing', async () => {
    const { inspection, layout } = phone.services;
    const [{ zone }] = await layout.getLayout(vehicleId);
    await layout.addEquipmentItems(vehicleId, [
      { zoneId: zone.id, name: 'Levelling ramps', expectedQty: 2 },
    ]);
    await completeReport(phone, rentalId);
    const reportId = await prepareDraft(phone, rentalId, 'checkout');
    const [ramps] = (await getDocument(phone, reportId)).equipmentEntries;
    await inspection.setEquipmentQuantity(reportId, ramps.id, 1);
    await signReport(phone, reportId);

    await launchAt('Comparison', reportId);

    expectTexts('Levelling ramps', '1 of 2 missing', 'At pick-up: 2 present');
  });

  it('shows a level that changed', async () => {
    let reportId;
    for (const [type, value] of [
      ['checkin', 'full'],
      ['checkout', 'empty'],
    ]) {
      reportId = await prepareDraft(phone, rentalId, type);
      await phone.services.inspection.setLevel(reportId, {
        kind: 'freshWater',
        value,
      });
      await signReport(phone, reportId);
      await phone.services.pdfs.buildPendingPdfs();
    }

    await launchAt('Comparison', reportId);

    expectTexts('Full → Empty');
  });

  it('cites a correction signed after the check-out', async () => {
    const checkinId = await completeReport(phone, rentalId);
    const reportId = await completeReport(phone, rentalId, 'checkout');
    await addAddendum(phone, checkinId, { correctedOdometerKm: 45_100 });

    await launchAt('Comparison', reportId);

    expectTexts(/corrected to 45,100 km.*520 km driven/);
  });
});
