import { computeFingerprint } from '../../../src/domain/fingerprint';
import { createTestPhone, syncPhones } from '../../../test/createTestPhone';
import { encodeFakeSignature } from '../../../test/fakes/fakeSignaturePad';
import {
  addRental,
  addZonePhoto,
  buildSignatureInput,
  completeReport,
  getDocument,
  getZoneEntry,
  prepareDraft,
  signReport,
} from '../../../test/scenarios';
import { getReportRecord } from '../../../test/syncScenarios';

let phone, services, rentalId, vehicleId, renterId, reportId;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
  ({ rentalId, vehicleId, renterId } = await addRental(phone));
  reportId = await prepareDraft(phone, rentalId);
});

describe('before the owner signs', () => {
  it('refuses while a zone has no photo', async () => {
    const [photo] = (await getDocument(phone, reportId)).photos;
    await services.photos.removePhoto({ kind: 'draft', reportId }, photo.id);

    await expect(signReport(phone, reportId)).rejects.toMatchObject({
      code: 'reportIncomplete',
    });
  });

  it.each([
    ['an empty pad', null],
    ['a single dot', encodeFakeSignature(0.01)],
  ])('refuses %s', async (_name, imageBase64) => {
    const input = { signerName: 'Alex Roux', imageBase64 };

    await expect(
      services.signing.signAsOwner(reportId, input),
    ).rejects.toMatchObject({ code: 'signatureTooSmall' });
  });

  it("refuses the renter's signature", async () => {
    await expect(
      services.signing.signAsRenter(reportId, encodeFakeSignature()),
    ).rejects.toMatchObject({ code: 'ownerSignatureRequired' });
  });
});

describe('after the owner signs', () => {
  beforeEach(() =>
    services.signing.signAsOwner(reportId, buildSignatureInput()),
  );

  it('is still a draft', async () => {
    expect((await getReportRecord(phone, reportId)).status).toBe('draft');
  });

  it('clears the signature on an edit', async () => {
    await services.inspection.updateFields(reportId, { fuelEighths: 7 });

    expect((await getDocument(phone, reportId)).ownerSignature).toBeNull();
  });

  it.each([
    ["the renter's language", { language: 'fr' }],
    ["the renter's comment", { renterComment: 'I disagree.' }],
    ['an unchanged value', { fuelEighths: 8 }],
  ])('keeps the signature when saving %s', async (_name, changes) => {
    await services.inspection.updateFields(reportId, changes);

    expect((await getDocument(phone, reportId)).ownerSignature).not.toBeNull();
  });

  it('refuses a declaration at check-in', async () => {
    const input = {
      ...buildSignatureInput(),
      reason: 'absent',
      explanation: '',
    };

    await expect(
      services.signing.signDeclaration(reportId, input),
    ).rejects.toMatchObject({ code: 'declarationAtCheckin' });
  });
});

describe('after both sign', () => {
  beforeEach(() => signReport(phone, reportId));

  it('has the fingerprint of its stored content', async () => {
    const report = await getReportRecord(phone, reportId);

    expect(report).toMatchObject({
      status: 'signed',
      fingerprint: computeFingerprint(report.signedContent),
    });
  });

  it.each([
    [
      'an edit',
      () => services.inspection.updateFields(reportId, { remarks: 'Later' }),
    ],
    ['a photo', () => addZonePhoto(phone, reportId, 'Rear')],
    ['another signature', () => signReport(phone, reportId)],
    ['deletion', () => services.drafts.deleteDraft(reportId)],
  ])('refuses %s', async (_name, attemptChange) => {
    await expect(attemptChange()).rejects.toMatchObject({
      code: 'reportLocked',
    });
  });

  it('is unaffected by later edits to the fleet, renter and branding', async () => {
    const documentAtSigning = await getDocument(phone, reportId);

    await services.layout.renameZone(
      (await getZoneEntry(phone, reportId, 'Rear')).zoneId,
      'Back',
    );
    await services.fleet.updateVehicle(vehicleId, {
      plate: 'ZZ-999-ZZ',
      tankLitres: 60,
    });
    await services.renters.updateRenter(renterId, {
      fullName: 'Camille Dubois',
    });
    await services.branding.updateBranding({
      companyName: 'Lake Vans',
      termsText: 'New terms',
    });

    expect(await getDocument(phone, reportId)).toEqual(documentAtSigning);
  });
});

it("snapshots the terms in the renter's language", async () => {
  const translations = [
    { language: 'fr', termsText: 'Non-fumeur.', legalNoticesText: '' },
  ];
  await services.branding.updateBranding({
    termsText: 'No smoking.',
    translations,
  });
  await services.inspection.updateFields(reportId, { language: 'fr' });

  await signReport(phone, reportId);

  expect((await getDocument(phone, reportId)).branding.termsText).toBe(
    'Non-fumeur.',
  );
});

it("keeps an item's name in a signed report after the item is renamed", async () => {
  const { layout } = services;
  const [{ zone }] = await layout.getLayout(vehicleId);
  await layout.addEquipmentItems(vehicleId, [
    { zoneId: zone.id, name: 'Ramps', expectedQty: 2 },
  ]);
  const nextRental = await addRental(phone, { vehicleId });
  const checkinId = await completeReport(phone, nextRental.rentalId);
  const [{ equipmentId }] = (await getDocument(phone, checkinId))
    .equipmentEntries;

  await layout.updateEquipmentItem(equipmentId, { name: 'Chocks' });

  expect((await getDocument(phone, checkinId)).equipmentEntries).toMatchObject([
    { nameSnapshot: 'Ramps' },
  ]);
});

describe('a declaration at check-out', () => {
  let checkoutId;

  beforeEach(async () => {
    await completeReport(phone, rentalId);
    checkoutId = await prepareDraft(phone, rentalId, 'checkout');
    await services.signing.signAsOwner(checkoutId, buildSignatureInput());
    await services.signing.signDeclaration(checkoutId, {
      ...buildSignatureInput('Sam Keller'),
      reason: 'absent',
      explanation: 'Keys in the box',
    });
  });

  it("is stored apart from the renter's signature", async () => {
    expect(await getDocument(phone, checkoutId)).toMatchObject({
      renterSignature: null,
      declaration: {
        reason: 'absent',
        signature: { signerName: 'Sam Keller' },
      },
    });
  });

  it('closes the rental once its PDF is built', async () => {
    await services.pdfs.buildPendingPdfs();

    expect((await services.rentals.getRental(rentalId)).status).toBe('closed');
  });
});

it("refuses a second check-in once another phone's has arrived", async () => {
  await phone.syncNow();
  const otherPhone = await createTestPhone({ server: phone.server });
  await phone.setConnected(false);
  await signReport(
    otherPhone,
    await otherPhone.services.drafts.continueDraft(reportId),
  );
  await services.inspection.updateFields(reportId, { remarks: 'Still open' });
  await phone.setConnected(true);
  await syncPhones(otherPhone, phone);

  await expect(signReport(phone, reportId)).rejects.toMatchObject({
    code: 'reportAlreadySigned',
  });
});
