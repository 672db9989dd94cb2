import { describeInLanguages, test } from '../support/fixtures';

describeInLanguages(() => {
  test('scan', async ({ phone, t }) => {
    await phone.signIn();
    await phone.seed(async ({ addVehicle }) => {
      await addVehicle();
      await addVehicle({ name: 'Coastline', plate: 'GH-482-KL' });
    });
    await phone.pressControl(t('home.scan'));
    await phone.captureScreenAt('scan', t('scan.hint'));
    await phone.showQrCode('https://example.com/menu');
    await phone.captureScreenAt('scan-foreign-code', t('scan.otherApp.title'));
    await phone.pressControl(t('scan.chooseFromList'));
    await phone.captureScreenAt('scan-vehicle-list', 'Coastline');
    await phone.pressControl(/Coastline/, 'radio');
    await phone.captureScreenAt('scan-no-rental', t('scan.noRental.title'));
    await phone.pressControl(t('common.cancel'));
    await phone.pressControl(t('common.close'));

    await phone.setConditions({ isCameraDenied: true });
    await phone.pressControl(t('home.scan'));
    await phone.captureScreenAt('scan-camera-denied', t('scan.deniedMessage'));
  });
});
