import { describeInLanguages, test } from '../support/fixtures';

describeInLanguages(() => {
  test('renters', async ({ phone, t }) => {
    await phone.signIn();
    await phone.pressControl(t('domain.tab.renters'), 'tab');
    await phone.captureScreenAt('renters-empty', t('renters.empty.title'));

    await phone.seed(async ({ addRental, addRenter }) => {
      await addRental();
      await addRenter({ fullName: 'Jonas Weber', email: '', phone: null });
      await addRenter({
        fullName: 'María de los Ángeles Fernández-Villaverde Ortega',
        email: 'maria.de.los.angeles.fernandez.villaverde@correo.example.com',
        phone: null,
        licenceExpiry: '2027-02-01',
      });
    });
    await phone.pressControl(t('domain.tab.renters'), 'tab');
    await phone.captureScreenAt('renters-list', 'Jonas Weber');
    await phone.pressControl(/María/);
    await phone.captureScreenAt('renter-long-text', t('renters.call'));
    await phone.pressControl(t('common.back'));
    await phone.pressControl(/Camille Martin/);
    await phone.captureScreenAt('renter', t('renters.call'));
    await phone.pressControl(t('renters.delete.action'));
    await phone.captureScreenAt(
      'renter-delete-refused',
      t('common.understood'),
    );
    await phone.pressControl(t('common.understood'));
    await phone.pressControl(t('renters.form.edit'));
    await phone.captureScreenAt('renter-form', t('renters.form.save'));
  });
});
