import { buildQrPayload } from '../../../src/domain/qrCode';
import { createTestPhone } from '../../../test/createTestPhone';
import { buildVehicle } from '../../../test/factories/records';
import {
  addRental,
  addVehicle,
  completeReport,
  ALL_ROWS,
} from '../../../test/scenarios';

let phone, fleet, layout, vehicleId;

beforeEach(async () => {
  phone = await createTestPhone();
  ({ fleet, layout } = phone.services);
  vehicleId = await addVehicle(phone, { plate: 'AB-123-CD' });
});

async function listZones(id = vehicleId) {
  return (await layout.getLayout(id)).map(({ zone }) => zone);
}

it('gives a new vehicle the eight default zones', async () => {
  expect((await listZones()).map(zone => zone.name)).toEqual([
    'Front',
    'Left side',
    'Right side',
    'Rear',
    'Roof',
    'Interior cab',
    'Living area',
    'Tyres',
  ]);
});

it.each(['A', 'ABCDEFGHIJKLM'])(
  'refuses the plate %s for its length',
  async plate => {
    await expect(addVehicle(phone, { plate })).rejects.toThrow('plate');
  },
);

it('deletes a vehicle that has no rentals', async () => {
  await fleet.removeVehicle(vehicleId);

  await expect(fleet.getVehicle(vehicleId)).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});

it('archives a vehicle that has rentals', async () => {
  await addRental(phone, { vehicleId });

  await fleet.removeVehicle(vehicleId);

  expect(
    await fleet.listVehicles({ isArchived: true, searchTerm: '' }, ALL_ROWS),
  ).toMatchObject([{ vehicle: { id: vehicleId } }]);
});

it('finds a duplicate plate whatever its separators', async () => {
  expect(await fleet.findDuplicatePlate('AB 123CD')).toMatchObject({
    id: vehicleId,
  });
});

it('summarises a rented vehicle from its signed report', async () => {
  const { rentalId } = await addRental(phone, {
    vehicleId,
    endAt: '2027-06-12T07:30:00.000Z',
  });

  await completeReport(phone, rentalId, 'checkin', { odometerKm: 46_000 });

  expect(await fleet.getVehicle(vehicleId)).toMatchObject({
    currentOdometerKm: 46_000,
    rentedUntil: '2027-06-12T07:30:00.000Z',
    cover: { mediaId: expect.any(String) },
  });
});

it('resolves the QR code of one of its vehicles', async () => {
  const { vehicle } = await fleet.getVehicle(vehicleId);

  expect(
    await fleet.resolveQrCode(buildQrPayload(vehicle.qrToken)),
  ).toMatchObject({ kind: 'vehicle', summary: { vehicle } });
});

it.each([
  ['otherAccount', buildQrPayload(buildVehicle().qrToken)],
  ['otherApp', 'https://example.com'],
])('reports a QR code from %s', async (kind, payload) => {
  expect(await fleet.resolveQrCode(payload)).toEqual({ kind });
});

it('prefers the active rental to an earlier planned one', async () => {
  await addRental(phone, { vehicleId, startAt: '2027-06-01T08:00:00.000Z' });
  const { rentalId } = await addRental(phone, { vehicleId });
  await completeReport(phone, rentalId);

  expect(await fleet.findCurrentRentalId(vehicleId)).toBe(rentalId);
});

it('copies equipment into the same zone of a duplicate', async () => {
  const rear = (await listZones())[3];
  await layout.addEquipmentItems(vehicleId, [
    { zoneId: rear.id, name: 'Bike rack', expectedQty: 1 },
  ]);

  const copyId = await fleet.duplicateVehicle(
    vehicleId,
    buildVehicle({ plate: 'GH-482-KL' }),
  );

  expect((await layout.getLayout(copyId))[3]).toMatchObject({
    zone: { name: 'Rear' },
    equipmentItems: [{ name: 'Bike rack' }],
  });
});
