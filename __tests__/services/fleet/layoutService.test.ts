import {
  MAX_EQUIPMENT_COUNT,
  MAX_ZONE_COUNT,
} from '../../../src/domain/limits';
import { createTestPhone } from '../../../test/createTestPhone';
import { addVehicle } from '../../../test/scenarios';

let layout, vehicleId;

beforeEach(async () => {
  const phone = await createTestPhone();
  layout = phone.services.layout;
  vehicleId = await addVehicle(phone);
});

async function listZones() {
  return (await layout.getLayout(vehicleId)).map(({ zone }) => zone);
}

it('moves a zone to the given index', async () => {
  await layout.moveZone((await listZones())[3].id, 1);

  expect((await listZones()).slice(0, 4).map(zone => zone.name)).toEqual([
    'Front',
    'Rear',
    'Left side',
    'Right side',
  ]);
});

it('refuses to remove the last zone', async () => {
  const [firstZone, ...otherZones] = await listZones();
  await Promise.all(otherZones.map(zone => layout.removeZone(zone.id)));

  await expect(layout.removeZone(firstZone.id)).rejects.toMatchObject({
    code: 'lastZone',
  });
});

it('refuses a zone past the limit', async () => {
  for (let zoneCount = 8; zoneCount < MAX_ZONE_COUNT; zoneCount += 1) {
    await layout.addZone(vehicleId, `Zone ${zoneCount}`);
  }

  await expect(layout.addZone(vehicleId, 'Awning')).rejects.toMatchObject({
    code: 'zoneLimitReached',
  });
});

it('refuses equipment past the limit', async () => {
  const [{ id: zoneId }] = await listZones();
  const items = Array(MAX_EQUIPMENT_COUNT + 1).fill({
    zoneId,
    name: 'Peg',
    expectedQty: 1,
  });

  await expect(
    layout.addEquipmentItems(vehicleId, items),
  ).rejects.toMatchObject({ code: 'equipmentLimitReached' });
});
