import { buildSamplePdf } from '../../src/pdf/samplePdf';
import { buildBranding, buildRates } from '../../test/factories/records';
import { buildMediaReference } from '../../test/factories/reportEntries';
import {
  getPdfText,
  listImageUris,
  listPageTexts,
} from '../../test/pdfContent';

const LOGO_URI = 'data:image/png;base64,bG9nbw==';

describe('buildSamplePdf', () => {
  const logo = buildMediaReference();
  const pdf = buildSamplePdf(
    {
      branding: buildBranding({ logo, termsText: 'No smoking.\n'.repeat(40) }),
      legalNoticesText: 'Both parties agree.',
      currency: 'GBP',
      rates: buildRates({ fuelLitrePriceCents: 190 }),
      language: 'en',
      createdAt: '2027-06-05T08:00:00.000Z',
      utcOffsetMinutes: 60,
    },
    new Map([[logo.mediaId, LOGO_URI]]),
  );

  it('marks every page as a sample', () => {
    const sampleMark = expect.stringContaining(
      'Sample · not a record of any rental',
    );

    expect(listPageTexts(pdf)).toEqual([sampleMark, sampleMark]);
  });

  it('embeds only the logo', () => {
    expect(listImageUris(pdf)).toEqual([LOGO_URI]);
  });

  it.each([
    'Alpine Vans 12 route du Lac, Annecy',
    'Each litre of missing fuel £1.90',
    'Legal notices Both parties agree.',
    'Terms No smoking.',
  ])('previews "%s"', expectedText => {
    expect(getPdfText(pdf)).toContain(expectedText);
  });
});
