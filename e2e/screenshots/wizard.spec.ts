import { MAX_PHOTO_COUNT } from '../../src/domain/limits';
import { openDraft } from '../support/draftSteps';
import { describeInLanguages, expect, test } from '../support/fixtures';
import { getButton } from '../support/reportSteps';

describeInLanguages(() => {
  test('check-out', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.seed(async seeder => {
      seeder.setTime('2027-06-05T10:00:00+02:00');
      const rentalId = await seeder.addRental();
      await seeder.addReport(rentalId, 'checkin', {
        damageNotes: { leftSide: 'Scuffed mirror cover' },
      });
      seeder.setTime('2027-06-12T09:20:00+02:00');
      await seeder.addDraft(rentalId, 'checkout', {
        odometerKm: null,
        inspectedZoneCount: 3,
      });
    });
    await phone.setConditions({ isVanScratched: true });
    await openDraft(phone, 'checkout');
    const odometer = page.getByRole('textbox', { name: t('domain.odometer') });
    await odometer.fill('44900');
    await phone.captureScreen('wizard-readings-error');
    await odometer.fill('45620');
    await phone.captureScreen('wizard-readings');

    await phone.pressControl(t('wizard.readings.start'));
    await phone.pressControl(t('wizard.confirm.ok'));
    await expect(getButton(phone, t('wizard.confirm.unchanged'))).toBeVisible();
    await phone.captureScreen('wizard-camera-known-damage');
    await phone.pressButton(t('wizard.camera.details'));
    await phone.captureScreen('wizard-details-known-damage');
    await phone.pressControl(t('wizard.goToStep'));
    await phone.captureScreen('wizard-steps');

    await phone.pressButton(t('domain.zone.rear'));
    await phone.pressControl(t('wizard.camera.takePhoto'));
    await phone.captureScreen('wizard-camera');
    await phone.pressControl(t('wizard.camera.takePhoto'));
    await phone.pressControl(t('wizard.camera.showOverlay'));
    await phone.captureScreen('wizard-camera-overlay');
    await phone.pressControl(t('wizard.camera.damage'));
    await page
      .getByRole('textbox', { name: t('wizard.details.note') })
      .fill('Scratch on the right door, about 12 cm, through the paint.');
    await phone.captureScreen('wizard-details');
    await phone.pressButton(/^Levelling ramps/);
    await page
      .getByRole('radio', { name: t('domain.equipmentState.missing') })
      .click();
    await phone.captureScreen(
      'wizard-details-equipment',
      getButton(phone, t('wizard.addPhotoOf', { name: 'Levelling ramps' })),
    );

    await phone.setConditions({ isOffline: true });
    await phone.pressControl(t('wizard.goToStep'));
    await phone.pressButton(t('domain.zone.interiorCab'));
    for (const region of ['interiorCab', 'livingArea', 'tyres'] as const) {
      await expect(
        page.getByRole('heading', { name: t(`domain.zone.${region}`) }),
      ).toBeVisible();
      await phone.pressControl(t('wizard.camera.takePhoto'));
      await phone.pressControl(t('wizard.confirm.ok'));
    }
    await phone.pressControl(t('wizard.review.sign'));
    await phone.captureScreen('wizard-review');
    await phone.captureScreen(
      'wizard-review-zones',
      getButton(phone, t('wizard.delete.action')),
    );
    await phone.pressButton(t('domain.remarks'));
    await phone.captureScreen('wizard-remarks');
  });

  test('check-in with long names and refused permissions', async ({
    phone,
    t,
  }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.setConditions({ isLocationDenied: true });
    await phone.seed(async seeder => {
      const vehicleId = await seeder.addVehicle({
        name: 'Grand California Adventure Edition 680',
        fuelType: 'electric',
        levelKinds: ['freshWater', 'gas', 'insideCleanliness'],
        equipment: {
          front: {
            'Thermal windscreen cover with suction cups and storage bag': 1,
            'Snow chains': 2,
            'Charging cable': 1,
            'Towing eye': 1,
            'Wheel chocks': 4,
          },
        },
      });
      const rentalId = await seeder.addRental({ vehicleId });
      await seeder.addDraft(rentalId, 'checkin', {
        odometerKm: 452_000,
        damageNotes: { roof: '' },
      });
    });
    await openDraft(phone, 'checkin');
    await phone.pressControl(t('wizard.review.sign'));
    await phone.captureScreen('wizard-odometer-warning');

    await phone.pressControl(t('wizard.odometerWarning.correct'));
    await phone.pressControl(t('wizard.readings.addDashboardPhoto'));
    await phone.pressControl(t('wizard.camera.takePhoto'));
    await expect(page.getByText(t('wizard.camera.markOrRemove'))).toBeVisible();
    await phone.captureScreen('wizard-dashboard-camera');
    await phone.pressControl(t('common.done'));
    await phone.captureScreen('wizard-readings-electric');
    await phone.pressControl(t('common.retry'));
    await phone.captureScreen(
      'wizard-readings-levels',
      getButton(phone, t('wizard.delete.action')),
    );
    await phone.pressButton(t('domain.deposit'));
    await phone.captureScreen('wizard-deposit');
    await phone.pressControl(t('common.done'));
    await phone.pressControl(t('wizard.delete.action'));
    await phone.captureScreen('wizard-delete');
    await phone.pressControl(t('common.cancel'));

    await phone.pressControl(t('wizard.backToReview'));
    const front = t('domain.zone.front');
    for (const [name, conditions] of [
      ['wizard-storage-full', { isStorageFull: true }],
      ['wizard-camera-failed', { isStorageFull: false, isCameraFailing: true }],
      [
        'wizard-camera-denied',
        { isCameraFailing: false, isCameraDenied: true },
      ],
    ] as const) {
      await phone.setConditions(conditions);
      await phone.pressControl(`${front}, ${t('domain.zoneStatus.ok')}`);
      await phone.pressControl(t('wizard.addPhotoOf', { name: front }));
      await phone.captureScreen(name);
      await phone.pressControl(t('common.back'));
    }
  });

  test('photo limit', async ({ phone, t }) => {
    await phone.signIn();
    await phone.setConditions({ isOffline: true });
    await phone.seed(async (seeder, photoCount) => {
      const { photos, reports } = seeder.services;
      const reportId = await seeder.addDraft(
        await seeder.addRental(),
        'checkin',
      );
      const { document } = await reports.getReport(reportId);
      const zoneEntryId = document.zoneEntries[0]!.id;
      for (let index = document.photos.length; index < photoCount; index++) {
        await photos.addPhoto(
          { kind: 'draft', reportId },
          { kind: 'zone', zoneEntryId },
          await seeder.createPhotoFile('front'),
        );
      }
    }, MAX_PHOTO_COUNT);
    const front = t('domain.zone.front');
    await openDraft(phone, 'checkin');
    await phone.pressControl(`${front}, ${t('domain.zoneStatus.ok')}`);
    await phone.pressControl(t('wizard.addPhotoOf', { name: front }));
    await expect(phone.page.getByRole('alert')).toBeVisible();
    await phone.captureScreen('wizard-photo-limit');
  });
});
