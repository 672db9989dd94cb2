import { toDataUri } from '../../src/domain/mediaReferences';
import { createTestPhone } from '../../test/createTestPhone';
import { encodeFakeImage } from '../../test/fakes/fakeImageProcessor';
import {
  closeApp,
  pressControl,
  renderApp,
  typeText,
} from '../../test/renderApp';
import { addCheckin } from '../../test/syncScenarios';

it('prints the logo, contact details and terms on a report’s PDF', async () => {
  const phone = await createTestPhone();
  const { gallery, pdfRenderer, readDisplayedPdfText } = phone.adapters;
  gallery.queuedImages = [encodeFakeImage()];
  await renderApp(phone);
  await pressControl('Settings');
  await pressControl(/Branding/);
  await pressControl(/Add your logo/);
  await typeText('Contact details', '12 route du Lac, Annecy');
  await typeText('Terms', 'No smoking inside the van.');
  await pressControl('Save');
  await closeApp(phone);
  const { branding, media } = phone.services;
  const logo = await media.loadContent((await branding.getBranding()).logo);

  await addCheckin(phone);
  await renderApp(phone);
  await pressControl(/Not sent/);
  await pressControl('PDF');

  expect(readDisplayedPdfText()).toContain('12 route du Lac, Annecy');
  expect(readDisplayedPdfText()).toContain('No smoking inside the van.');
  expect(pdfRenderer.renderedHtml[0]).toContain(toDataUri(logo));
});
