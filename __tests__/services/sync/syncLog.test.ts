import { createTestPhone } from '../../../test/createTestPhone';
import { encodeFakeImage } from '../../../test/fakes/fakeImageProcessor';
import { addRenter, completeReport } from '../../../test/scenarios';
import {
  addCheckin,
  addOneZoneRental,
  addRenters,
  listSyncLog,
} from '../../../test/syncScenarios';
import type { TestPhone } from '../../../test/testPhone';

const vehicleName = 'Horizon 600';

async function listSubjects(phone: TestPhone) {
  return (await listSyncLog(phone)).map(entry => entry.subject);
}

it('names the records of a new rental', async () => {
  const phone = await createTestPhone();

  await addOneZoneRental(phone);

  expect(await listSubjects(phone)).toEqual(
    expect.arrayContaining([
      { kind: 'vehicle', name: vehicleName, vehicleName: null },
      { kind: 'zone', name: 'Rear', vehicleName },
      { kind: 'renter', name: 'Camille Martin', vehicleName: null },
      { kind: 'rental', name: 'Camille Martin', vehicleName },
    ]),
  );
});

it('names a check-out and each of its files', async () => {
  const phone = await createTestPhone();
  const { rentalId } = await addCheckin(phone);
  await phone.syncNow();

  await completeReport(phone, rentalId, 'checkout');

  expect(await listSubjects(phone)).toEqual([
    { kind: 'checkout', name: 'Camille Martin', vehicleName },
    { kind: 'photo', name: 'Rear', vehicleName },
    { kind: 'cover', name: null, vehicleName },
    { kind: 'signature', name: 'Alex Roux', vehicleName },
    { kind: 'signature', name: 'Camille Martin', vehicleName },
    { kind: 'pdf', name: null, vehicleName },
    { kind: 'differentialPdf', name: null, vehicleName },
  ]);
});

it('names the logo', async () => {
  const phone = await createTestPhone();
  const path = phone.adapters.fileStore.addFile('logo', encodeFakeImage());

  await phone.services.branding.importLogo(path);

  expect(await listSubjects(phone)).toMatchObject([{ kind: 'logo' }]);
});

it('marks a deletion', async () => {
  const phone = await createTestPhone();

  await phone.services.renters.deleteRenter(await addRenter(phone));

  expect(await listSyncLog(phone)).toMatchObject([{ isDeletion: true }]);
});

it('returns the requested page', async () => {
  const phone = await createTestPhone();
  await addRenters(phone, 3);

  const entries = await phone.services.sync.listLog({ offset: 1, limit: 1 });

  expect(entries).toMatchObject([{ subject: { name: 'Renter 1' } }]);
});
