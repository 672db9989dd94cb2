import { describeInLanguages, test } from '../support/fixtures';

describeInLanguages(() => {
  test('rental form', async ({ phone, t }) => {
    await phone.signIn();
    await phone.pressControl(t('domain.tab.rentals'), 'tab');
    await phone.captureScreenAt('rentals-empty', t('rentals.empty.all.title'));
    await phone.pressControl(t('rentals.add'));
    await phone.pressControl(t('rentals.form.save'));
    await phone.captureScreenAt(
      'rental-form-errors',
      t('validation.vehicleRequired'),
    );

    await phone.seed(async ({ addRental, addRenter, services }) => {
      await addRental();
      await addRenter({
        fullName: 'Jonas Weber',
        email: 'jonas.weber@example.com',
        licenceExpiry: '2027-06-15',
      });
      await services.branding.updateBranding({
        rates: {
          includedKmPerDay: 100,
          extraKmPriceCents: 30,
          fuelLitrePriceCents: 190,
        },
      });
    });
    await phone.pressControl(t('domain.tab.rentals'), 'tab');
    await phone.pressControl(t('rentals.add'));
    await phone.pressControl(new RegExp(t('rentals.form.chooseRenter')));
    await phone.captureScreenAt('rental-form-renter', 'Jonas Weber');
    await phone.pressControl(/Jonas Weber/, 'radio');
    await phone.captureScreenAt('rental-form', 'Jonas Weber');
    await phone.pressControl(new RegExp(`^${t('domain.handover.checkout')},`));
    await phone.captureScreenAt('rental-form-date', t('common.done'));
    await phone.pressControl(/^\d\d:\d\d$/, 'radio');
    await phone.captureScreen('rental-form-time');
    await phone.pressControl(t('common.done'));
    await phone.pressControl(t('rentals.rates.own'), 'switch');
    await phone.captureScreenAt(
      'rental-form-rates',
      t('rentals.rates.zeroPriceHint'),
    );
    await phone.pressControl(t('rentals.form.save'));
    await phone.captureScreenAt('rental-form-warnings', t('common.saveAnyway'));
    await phone.pressControl(t('common.saveAnyway'));
    await phone.captureScreenAt(
      'rental-planned',
      t('rentals.action.start.checkin'),
    );
    await phone.pressControl(t('rentals.cancel.action'));
    await phone.captureScreenAt('rental-cancel', t('rentals.cancel.confirm'));
    await phone.pressControl(t('rentals.cancel.confirm'));
    await phone.captureScreenAt(
      'rental-cancelled',
      t('domain.rentalStatus.cancelled'),
    );
  });

  test('rentals by status', async ({ phone, t }) => {
    await phone.signIn();
    await phone.seed(
      async ({ addRental, addRenter, addReport, addVehicle, setTime }) => {
        setTime('2027-06-05T10:00:00+02:00');
        const rentalId = await addRental({ notes: 'Arrives by train.' });
        await addReport(rentalId, 'checkin');
        setTime('2027-06-12T09:10:00+02:00');
        await addReport(rentalId, 'checkout');
        const vehicleId = await addVehicle({
          name: 'Coastline',
          plate: 'GH-482-KL',
        });
        for (const [fullName, startAt] of [
          ['Jonas Weber', '2027-06-11T16:00'],
          [
            'María de los Ángeles Fernández-Villaverde Ortega',
            '2027-06-23T15:30',
          ],
        ]) {
          await addRental({
            vehicleId,
            startAt,
            renterId: await addRenter({ fullName }),
          });
        }
      },
    );
    await phone.pressControl(t('domain.tab.rentals'), 'tab');
    await phone.captureScreenAt(
      'rentals-planned',
      t('rentals.dayCount', { count: 7 }),
    );
    await phone.pressControl(t('rentals.filter.active'), 'radio');
    await phone.captureScreenAt(
      'rentals-none-active',
      t('rentals.empty.active.title'),
    );
    await phone.pressControl(t('rentals.filter.closed'), 'radio');
    await phone.pressControl(/Camille Martin/);
    await phone.captureScreenAt('rental-closed', t('domain.comparison'));
    await phone.pressControl(t('rentals.delete.action'));
    await phone.captureScreenAt(
      'rental-delete-refused',
      t('common.understood'),
    );
  });
});
