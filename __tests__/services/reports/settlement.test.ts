import { computeSettlement } from '../../../src/domain/settlement';
import { createTestPhone } from '../../../test/createTestPhone';
import {
  addAddendum,
  addRental,
  buildSignatureInput,
  completeReport,
  getDocument,
  prepareDraft,
} from '../../../test/scenarios';

const RATES = {
  includedKmPerDay: 100,
  extraKmPriceCents: 30,
  fuelLitrePriceCents: 190,
};

let phone, inspection, rentalId, checkinId, checkoutId;

beforeEach(async () => {
  phone = await createTestPhone();
  inspection = phone.services.inspection;
  await phone.services.branding.updateBranding({ rates: RATES });
  ({ rentalId } = await addRental(phone, { depositCents: 150_000 }));
  checkinId = await completeReport(phone, rentalId, 'checkin', {
    odometerKm: 45_000,
    fuelEighths: 8,
  });
  checkoutId = await prepareDraft(phone, rentalId, 'checkout', {
    odometerKm: 45_620,
    fuelEighths: 5,
  });
});

async function getAmountsByKind() {
  const { charges } = await getDocument(phone, checkoutId);
  return Object.fromEntries(
    charges.map(charge => [charge.kind, charge.amountCents]),
  );
}

async function getSettlement() {
  const { depositCents, charges } = await getDocument(phone, checkoutId);
  return computeSettlement(depositCents, charges);
}

it('proposes lines for 120 extra kilometres and 30 litres', async () => {
  expect(await getAmountsByKind()).toEqual({ distance: 3_600, fuel: 5_700 });
});

it('returns €1,342.00 after €65 of cleaning', async () => {
  await inspection.saveCharge(checkoutId, {
    kind: 'cleaning',
    description: '',
    amountCents: 6_500,
  });

  expect(await getSettlement()).toMatchObject({
    returnCents: 134_200,
    dueCents: 0,
  });
});

it('shows charges above the deposit as an amount due', async () => {
  await inspection.saveCharge(checkoutId, {
    kind: 'damage',
    description: 'Door',
    amountCents: 150_000,
  });

  expect(await getSettlement()).toMatchObject({
    returnCents: 0,
    dueCents: 9_300,
  });
});

it('marks the balance as provisional while an estimate is to follow', async () => {
  await inspection.saveCharge(checkoutId, {
    kind: 'damage',
    description: 'Door',
    amountCents: null,
  });

  expect(await getSettlement()).toMatchObject({
    returnCents: 140_700,
    hasPendingEstimate: true,
  });
});

it('proposes nothing within the included distance and with a full tank', async () => {
  await inspection.updateFields(checkoutId, {
    odometerKm: 45_500,
    fuelEighths: 8,
  });

  expect(await getAmountsByKind()).toEqual({});
});

it('keeps an edited line when the reading changes', async () => {
  await inspection.saveCharge(checkoutId, {
    id: 'fuel',
    kind: 'fuel',
    description: '',
    amountCents: 5_000,
  });

  await inspection.updateFields(checkoutId, { fuelEighths: 1 });

  expect((await getAmountsByKind()).fuel).toBe(5_000);
});

it('does not propose a removed line again', async () => {
  await inspection.removeCharge(checkoutId, 'distance');

  expect(await getAmountsByKind()).toEqual({ fuel: 5_700 });
});

it('uses the default rates signed at check-in after they change', async () => {
  await phone.services.branding.updateBranding({
    rates: { ...RATES, fuelLitrePriceCents: 300 },
  });

  expect((await getAmountsByKind()).fuel).toBe(5_700);
});

it("uses the rental's own rates", async () => {
  await phone.services.rentals.updateRental(rentalId, {
    rates: { ...RATES, includedKmPerDay: null },
  });

  expect(await getAmountsByKind()).toEqual({ fuel: 5_700 });
});

describe("the owner's signature", () => {
  beforeEach(() =>
    phone.services.signing.signAsOwner(checkoutId, buildSignatureInput()),
  );

  async function getOwnerSignature() {
    return (await getDocument(phone, checkoutId)).ownerSignature;
  }

  it.each([
    ['rates', { rates: { ...RATES, extraKmPriceCents: 90 } }],
    ['period', { endAt: '2027-06-07T08:00:00.000Z' }],
  ])("is cleared by a change to the rental's %s", async (_name, changes) => {
    await phone.services.rentals.updateRental(rentalId, changes);

    expect(await getOwnerSignature()).toBeNull();
  });

  it("is cleared by a correction of the check-in's reading", async () => {
    await addAddendum(phone, checkinId, { correctedOdometerKm: 44_000 });

    expect(await getOwnerSignature()).toBeNull();
  });

  it("survives a change to the rental's notes", async () => {
    await phone.services.rentals.updateRental(rentalId, { notes: 'Has a dog' });

    expect(await getOwnerSignature()).not.toBeNull();
  });
});
