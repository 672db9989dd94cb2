import { describeInLanguages, test } from '../support/fixtures';

describeInLanguages(() => {
  test('first vehicle', async ({ phone, t }) => {
    await phone.signIn();
    await phone.pressControl(t('domain.tab.fleet'), 'tab');
    await phone.captureScreenAt('fleet-empty', t('fleet.empty.message'));

    await phone.pressControl(t('fleet.add'));
    await phone.typeText(t('fleet.field.name'), 'Horizon 600');
    await phone.pressControl(t('fleet.form.save'));
    await phone.captureScreenAt('vehicle-form', t('validation.plateLength'));
    await phone.typeText(t('fleet.field.plate'), 'ab-123-cd');
    await phone.pressControl(t('domain.levelKind.gas'), 'switch');
    await phone.captureScreenAt(
      'vehicle-form-levels',
      t('domain.levelKind.outsideCleanliness'),
    );
    await phone.pressControl(t('fleet.form.save'));
    await phone.captureScreenAt('vehicle-new', 'AB-123-CD');

    await phone.pressControl(t('fleet.qr.show'));
    await phone.captureScreenAt('vehicle-qr-code', t('fleet.qr.print'));
    await phone.pressControl(t('common.dismiss'));

    await phone.pressControl(t('fleet.layout.edit'));
    await phone.captureScreenAt('vehicle-zones', t('fleet.zones.hint'));
    await phone.pressControl(
      t('fleet.zones.editNamed', { name: t('domain.zone.rear') }),
    );
    await phone.captureScreenAt('vehicle-zone-form', t('fleet.zones.remove'));
    await phone.pressControl(t('common.close'));

    await phone.pressControl(t('domain.equipment'), 'radio');
    await phone.captureScreenAt(
      'vehicle-equipment-empty',
      t('fleet.starter.open'),
    );
    await phone.pressControl(t('fleet.starter.open'));
    await phone.captureScreenAt(
      'vehicle-starter-list',
      t('fleet.starter.hint'),
    );
    await phone.pressControl(t('fleet.starter.add', { count: 20 }));
    await phone.page
      .getByText(t('fleet.starter.added', { count: 20 }))
      .last()
      .waitFor();
    await phone.captureScreenAt(
      'vehicle-equipment',
      t('fleet.starter.item.gasBottle'),
    );
    await phone.pressControl(new RegExp(t('fleet.starter.item.campingChairs')));
    await phone.captureScreenAt(
      'vehicle-equipment-form',
      t('fleet.equipment.remove'),
    );
  });

  test('fleet in use', async ({ phone, t }) => {
    await phone.signIn();
    await phone.seed(
      async ({ addRental, addRenter, addReport, addVehicle, services }) => {
        const renterId = await addRenter();
        const vehicleId = await addVehicle({
          vin: 'ZFA25000002R12345',
          levelKinds: ['freshWater', 'wasteWater', 'gas'],
        });
        await addReport(await addRental({ vehicleId, renterId }), 'checkin', {
          damageNotes: {
            front: 'Stone chip on the bonnet',
            leftSide: 'Scuffed mirror cover',
            rear: 'Scratch on the right door, about 12 cm',
            tyres: 'Kerbed front left wheel',
          },
        });
        for (const startAt of ['2027-07-03', '2027-07-17', '2027-08-07']) {
          await addRental({ vehicleId, renterId, startAt });
        }
        await addVehicle({ name: 'Coastline', plate: 'GH-482-KL' });
        await addRental({
          renterId,
          startAt: '2027-06-18',
          vehicleId: await addVehicle({
            name: 'Summit XL Grand California with pop-top roof and rear garage',
            plate: 'HH-WM 12345E',
          }),
        });
        await services.fleet.updateVehicle(
          await addVehicle({ name: 'Nomad 540', plate: 'DK-215-RS' }),
          { archived: true },
        );
      },
    );
    await phone.pressControl(t('domain.tab.fleet'), 'tab');
    await phone.captureScreenAt('fleet-list', 'Coastline');
    await phone.typeText(t('fleet.search'), 'zz99');
    await phone.captureScreenAt('fleet-no-results', t('common.noResults'));
    await phone.pressControl(t('common.clearSearch'));
    await phone.pressControl(t('fleet.archive.open', { archivedCount: 1 }));
    await phone.captureScreenAt('fleet-archived', 'Nomad 540');
    await phone.pressControl(t('common.back'));

    await phone.pressControl(/Horizon 600/);
    await phone.captureScreenAt('vehicle', t('fleet.stats.damage'));
    await phone.captureScreenAt('vehicle-damage', t('fleet.damage.title'));
    await phone.pressControl(t('fleet.damage.seeAll'));
    await phone.captureScreenAt(
      'vehicle-damage-history',
      'Kerbed front left wheel',
    );
    await phone.pressControl(t('common.back'));
    await phone.pressControl(t('fleet.seeAllRentals'));
    await phone.captureScreenAt('vehicle-rentals', 'Horizon 600 · AB-123-CD');
    await phone.pressControl(t('common.back'));
    await phone.captureScreenAt(
      'vehicle-details',
      t('fleet.removal.archive.action'),
    );
    await phone.pressControl(t('fleet.removal.archive.action'));
    await phone.captureScreenAt(
      'vehicle-archive',
      t('fleet.removal.archive.confirm'),
    );
  });
});
