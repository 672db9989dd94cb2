import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/createTestPhone';
import {
  closeApp,
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { addVehicle } from '../../../test/scenarios';
import type { TestPhone } from '../../../test/testPhone';

let phone: TestPhone;
let vehicleId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  vehicleId = await addVehicle(phone);
});

async function openEditor(tab: 'zones' | 'equipment') {
  await renderApp(phone);
  await openScreen('VehicleLayout', { vehicleId, tab });
}

async function addFrontItem(name: string) {
  const [{ zone }] = await phone.services.layout.getLayout(vehicleId);
  await phone.services.layout.addEquipmentItems(vehicleId, [
    { zoneId: zone.id, name, expectedQty: 1 },
  ]);
}

async function keepFirstZones(zoneCount: number) {
  const layout = await phone.services.layout.getLayout(vehicleId);
  for (const { zone } of layout.slice(zoneCount)) {
    await phone.services.layout.removeZone(zone.id);
  }
}

/** Maps each zone name, in order, to the quantity of each of its items. */
async function readStoredLayout() {
  await closeApp(phone);
  const layout = await phone.services.layout.getLayout(vehicleId);
  return Object.fromEntries(
    layout.map(({ zone, equipmentItems }) => [
      zone.name,
      Object.fromEntries(
        equipmentItems.map(item => [item.name, item.expectedQty]),
      ),
    ]),
  );
}

async function listStoredZoneNames() {
  return Object.keys(await readStoredLayout());
}

describe('zones', () => {
  it('adds a zone at the end', async () => {
    await openEditor('zones');

    await pressControl('Add zone');
    await typeText('Name', 'Awning');
    await pressControl('Save zone');

    expect((await listStoredZoneNames()).slice(-2)).toEqual([
      'Tyres',
      'Awning',
    ]);
  });

  it('renames a zone', async () => {
    await openEditor('zones');

    await pressControl('Edit Front');
    await typeText('Name', 'Bonnet');
    await pressControl('Save zone');

    expect((await listStoredZoneNames())[0]).toBe('Bonnet');
  });

  it.each(['Move Front down', 'Move Left side up'])(
    'reorders with "%s"',
    async buttonName => {
      await openEditor('zones');

      await pressControl(buttonName);

      expect((await listStoredZoneNames()).slice(0, 3)).toEqual([
        'Left side',
        'Front',
        'Right side',
      ]);
    },
  );

  it('removes a zone', async () => {
    await openEditor('zones');

    await pressControl('Edit Roof');
    await pressControl('Remove zone');
    await pressControl('Remove');

    expect(await listStoredZoneNames()).not.toContain('Roof');
  });

  it('says that removing a zone removes its equipment', async () => {
    await addFrontItem('Tow hook');
    await openEditor('zones');

    await pressControl('Edit Front');
    await pressControl('Remove zone');

    expect(
      screen.getByText(/1 item of equipment is removed too/),
    ).toBeOnTheScreen();
  });

  it('refuses to remove the last zone', async () => {
    await keepFirstZones(1);
    await openEditor('zones');

    await pressControl('Edit Front');
    await pressControl('Remove zone');

    expect(
      screen.getByText('A vehicle needs at least one zone.'),
    ).toBeOnTheScreen();
  });
});

describe('equipment', () => {
  it('adds an item with a zone and a quantity', async () => {
    await openEditor('equipment');

    await pressControl('Add item');
    await typeText('Name', 'Bike straps');
    await pressControl('Zone, Front');
    await pressControl('Rear', 'radio');
    await pressControl('Increase Quantity');
    await pressControl('Save item');

    expect((await readStoredLayout()).Rear).toEqual({ 'Bike straps': 2 });
  });

  it('renames an item', async () => {
    await addFrontItem('Tow hook');
    await openEditor('equipment');

    await pressControl(/Tow hook/);
    await typeText('Name', 'Towing eye');
    await pressControl('Save item');

    expect((await readStoredLayout()).Front).toEqual({ 'Towing eye': 1 });
  });

  it('removes an item', async () => {
    await addFrontItem('Tow hook');
    await openEditor('equipment');

    await pressControl(/Tow hook/);
    await pressControl('Remove item');
    await pressControl('Remove');

    expect(await screen.findByText('No equipment yet')).toBeOnTheScreen();
  });
});

describe('starter list', () => {
  async function openStarterList() {
    await openEditor('equipment');
    await pressControl('Use the starter list');
  }

  it('adds the ticked items to their zones', async () => {
    await openStarterList();

    await pressControl('Camping table', 'checkbox');
    await pressControl('Add 19 items');

    expect((await readStoredLayout()).Rear).toEqual({
      'Camping chairs': 2,
      'Levelling ramps': 2,
    });
  });

  it('omits an item that the vehicle has in another language', async () => {
    await addFrontItem('bouilloire');

    await openStarterList();

    expect(screen.getAllByRole('checkbox')).toHaveLength(19);
    expect(screen.queryByRole('checkbox', { name: 'Kettle' })).toBeNull();
  });

  it('puts the items of a removed zone in the first zone', async () => {
    await keepFirstZones(7);
    await openStarterList();

    await pressControl('Add 20 items');

    expect((await readStoredLayout()).Front).toEqual({ 'Tyre repair kit': 1 });
  });

  it('names the items in the language of the app', async () => {
    phone.adapters.device.locale = 'de-DE';
    await openEditor('equipment');

    await pressControl('Startliste verwenden');
    await pressControl('20 Teile hinzufügen');

    expect((await readStoredLayout()).Tyres).toEqual({ Reifenpannenset: 1 });
  });
});
