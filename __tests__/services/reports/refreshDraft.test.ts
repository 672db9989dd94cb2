import { MAX_NOTE_LENGTH } from '../../../src/domain/limits';
import { createTestPhone } from '../../../test/createTestPhone';
import {
  addAddendum,
  addRental,
  buildSignatureInput,
  completeReport,
  getDocument,
  getZoneEntry,
  prepareDraft,
  signReport,
} from '../../../test/scenarios';
import { addOneZoneRental } from '../../../test/syncScenarios';

let phone, services, vehicleId, zoneId, rentalId, checkinId;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
  ({ rentalId, vehicleId } = await addOneZoneRental(phone));
  zoneId = (await services.layout.getLayout(vehicleId))[0].zone.id;
  await services.layout.addEquipmentItems(vehicleId, [
    { zoneId, name: 'Ramps', expectedQty: 2 },
  ]);
  checkinId = await completeReport(phone, rentalId);
});

async function getRamps(reportId) {
  return (await getDocument(phone, reportId)).equipmentEntries[0];
}

async function setRampCount(reportId, qty) {
  const { id } = await getRamps(reportId);
  await services.inspection.setEquipmentQuantity(reportId, id, qty);
}

async function confirmRear(reportId) {
  const { id } = await getZoneEntry(phone, reportId, 'Rear');
  await services.inspection.confirmZone(reportId, id);
}

async function getRearChange(reportId) {
  return (await services.reports.getReport(reportId)).comparison.zones[0]
    .change;
}

describe('a check-in prepared before the previous check-out', () => {
  let draftId;

  beforeEach(async () => {
    const nextRental = await addRental(phone, { vehicleId });
    draftId = await prepareDraft(phone, nextRental.rentalId);
  });

  function returnWithDent() {
    return completeReport(phone, rentalId, 'checkout', {
      damage: { Rear: 'Dent' },
    });
  }

  async function returnWithOneRamp() {
    const checkoutId = await prepareDraft(phone, rentalId, 'checkout');
    await setRampCount(checkoutId, 1);
    await signReport(phone, checkoutId);
  }

  it("gains that check-out's damage, with the condition to choose again", async () => {
    await returnWithDent();

    expect(await getZoneEntry(phone, draftId, 'Rear')).toMatchObject({
      condition: null,
      knownDamage: { note: 'Dent' },
    });
  });

  it('is signed with that damage as known once the zone is confirmed', async () => {
    await returnWithDent();

    await confirmRear(draftId);
    await signReport(phone, draftId);

    expect(await getZoneEntry(phone, draftId, 'Rear')).toMatchObject({
      condition: 'damaged',
      hasNewDamage: false,
      note: 'Dent',
    });
  });

  it('keeps a note that the user typed', async () => {
    const { id } = await getZoneEntry(phone, draftId, 'Rear');
    await services.inspection.setZoneNote(draftId, id, 'Sticker');

    await returnWithDent();

    expect((await getZoneEntry(phone, draftId, 'Rear')).note).toBe(
      'Dent\nSticker',
    );
  });

  it('gains the item that went missing', async () => {
    await returnWithOneRamp();

    expect(await getRamps(draftId)).toMatchObject({ state: 'missing', qty: 1 });
  });

  it('keeps a loss that the user counted', async () => {
    await setRampCount(draftId, 0);

    await returnWithOneRamp();

    expect((await getRamps(draftId)).qty).toBe(0);
  });

  it("loses the owner's signature when it gains damage", async () => {
    await services.signing.signAsOwner(draftId, buildSignatureInput());

    await returnWithDent();

    expect((await getDocument(phone, draftId)).ownerSignature).toBeNull();
  });

  it('is unaffected by a check-out with no change', async () => {
    await services.signing.signAsOwner(draftId, buildSignatureInput());
    const expectedDocument = await getDocument(phone, draftId);

    await completeReport(phone, rentalId, 'checkout');

    expect(await getDocument(phone, draftId)).toEqual(expectedDocument);
  });
});

describe('a check-out', () => {
  it('gains damage from an addendum signed after it was started', async () => {
    const checkoutId = await prepareDraft(phone, rentalId, 'checkout');

    await addAddendum(phone, checkinId, { damagedZoneId: zoneId });
    await confirmRear(checkoutId);

    expect(await getRearChange(checkoutId)).toBe('recordedInAddendum');
  });

  it("knows damage that was added to the previous rental's check-out after the pick-up", async () => {
    const earlierCheckoutId = await completeReport(phone, rentalId, 'checkout');
    const nextRental = await addRental(phone, { vehicleId });
    await completeReport(phone, nextRental.rentalId);
    await addAddendum(phone, earlierCheckoutId, { damagedZoneId: zoneId });

    const checkoutId = await prepareDraft(
      phone,
      nextRental.rentalId,
      'checkout',
    );

    expect(await getRearChange(checkoutId)).toBe('recordedInAddendum');
  });

  it('keeps its condition when the known note is truncated inside an emoji', async () => {
    const text = 'x'.repeat(MAX_NOTE_LENGTH - 2);
    await addAddendum(phone, checkinId, { damagedZoneId: zoneId, text });
    await addAddendum(phone, checkinId, { damagedZoneId: zoneId, text: '🚐' });

    const checkoutId = await prepareDraft(phone, rentalId, 'checkout');

    expect((await getZoneEntry(phone, checkoutId, 'Rear')).condition).toBe(
      'damaged',
    );
  });
});
