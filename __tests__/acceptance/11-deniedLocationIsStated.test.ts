import { closeApp, renderApp } from '../../test/renderApp';
import { ALL_ROWS, readPdfText } from '../../test/scenarios';
import {
  completeCheckinOnScreen,
  createRentalPhone,
} from '../../test/wizardScreens';

it('prints "location not recorded" when the permission is denied', async () => {
  const { phone } = await createRentalPhone();
  phone.adapters.locationProvider.coordinates = null;
  await renderApp(phone);

  await completeCheckinOnScreen(phone);

  await closeApp(phone);
  const [report] = await phone.services.reports.searchReports({}, ALL_ROWS);
  expect(
    await readPdfText(phone, { kind: 'report', id: report!.id }),
  ).toContain('location not recorded');
});
