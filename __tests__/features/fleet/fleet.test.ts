import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/createTestPhone';
import { buildVehicle } from '../../../test/factories/records';
import {
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { addRental, addVehicle, completeReport } from '../../../test/scenarios';
import type { TestPhone } from '../../../test/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function openFleet() {
  await renderApp(phone);
  await pressControl('Fleet', 'tab');
}

async function openVehicle() {
  await openFleet();
  await pressControl(/Horizon 600/);
}

describe('list', () => {
  it('ignores case and hyphens in a search', async () => {
    await addVehicle(phone);
    await addVehicle(phone, { name: 'Coastline', plate: 'GH-482-KL' });
    await openFleet();

    await typeText('Name, plate or model', 'ab12');

    expect(screen.getByText('Horizon 600')).toBeOnTheScreen();
    expect(screen.queryByText('Coastline')).toBeNull();
  });

  it('shows the availability of each vehicle', async () => {
    await completeReport(phone, (await addRental(phone)).rentalId);
    await addRental(phone, {
      vehicleId: await addVehicle(phone, { name: 'Coastline' }),
    });
    await addVehicle(phone, { name: 'Nomad' });

    await openFleet();

    expect(
      await screen.findByRole('button', { name: /Horizon/ }),
    ).toHaveTextContent(/Back 10 Jun/);
    expect(screen.getByRole('button', { name: /Coastline/ })).toHaveTextContent(
      /Leaves 5 Jun/,
    );
    expect(screen.getByRole('button', { name: /Nomad/ })).toHaveTextContent(
      /Available/,
    );
  });

  it('restores an archived vehicle', async () => {
    await phone.services.fleet.removeVehicle(
      (await addRental(phone)).vehicleId,
    );
    await openFleet();

    await pressControl('Archived · 1');
    await pressControl('Restore Horizon 600');
    await pressControl('Go to the fleet');

    expect(await screen.findByText('Horizon 600')).toBeOnTheScreen();
  });
});

describe('vehicle sheet', () => {
  it('shares the QR label', async () => {
    await addVehicle(phone);
    await openVehicle();

    await pressControl('Share the QR label');

    expect(phone.adapters.shareSheet.sharedFiles).toMatchObject([
      { path: expect.stringMatching(/AB-123-CD\.pdf$/) },
    ]);
  });

  it('prints the QR label from the large code', async () => {
    await addVehicle(phone);
    await openVehicle();

    await pressControl('Show the QR code');
    await pressControl('Print label');

    expect(phone.adapters.shareSheet.printedPaths).toEqual([
      expect.stringMatching(/AB-123-CD\.pdf$/),
    ]);
  });

  it('deletes a vehicle that has no rental', async () => {
    await addVehicle(phone);
    await openVehicle();

    await pressControl('Delete vehicle');
    await pressControl('Delete');

    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  });

  it('archives a vehicle that has a rental, and explains why', async () => {
    await addRental(phone);
    await openVehicle();

    await pressControl('Archive vehicle');
    expect(
      screen.getByText(/A vehicle with rentals can’t be deleted/),
    ).toBeOnTheScreen();
    await pressControl('Archive');

    expect(await screen.findByText('Archived · 1')).toBeOnTheScreen();
  });

  it('shows the active rental even when several later ones are planned', async () => {
    const { rentalId, vehicleId } = await addRental(phone);
    await completeReport(phone, rentalId);
    for (let index = 0; index < 3; index += 1) {
      await addRental(phone, {
        vehicleId,
        startAt: '2027-06-09T08:00:00.000Z',
      });
    }

    await openVehicle();

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('lists every rental on request', async () => {
    const vehicleId = await addVehicle(phone);
    for (let index = 0; index < 4; index += 1) {
      await addRental(phone, { vehicleId });
    }
    await openVehicle();

    await pressControl('See all rentals');

    expect(await screen.findAllByText('Camille Martin')).toHaveLength(4);
  });

  it('explains a vehicle that is not on this phone', async () => {
    await renderApp(phone);

    await openScreen('Vehicle', { vehicleId: buildVehicle().id });

    expect(
      await screen.findByText(/hasn’t reached this phone/),
    ).toBeOnTheScreen();
  });
});

describe('damage', () => {
  beforeEach(async () => {
    const { rentalId, vehicleId } = await addRental(phone, {
      notes: 'First rental',
    });
    await completeReport(phone, rentalId);
    await completeReport(phone, rentalId, 'checkout', {
      damage: { Rear: 'Scratched door' },
    });
    await addRental(phone, { vehicleId });
    await openVehicle();
  });

  it('marks the damaged zone', async () => {
    expect(
      await screen.findByRole('button', { name: /Known damage/ }),
    ).toHaveTextContent(/Rear/);
  });

  it('opens the rental in which it first appeared', async () => {
    await pressControl(/returned by Camille Martin/);

    expect(await screen.findByText('First rental')).toBeOnTheScreen();
  });
});
