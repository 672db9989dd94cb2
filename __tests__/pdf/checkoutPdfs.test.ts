import type { SignedReport } from '../../src/domain/entities/report';
import { buildDifferentialPdf } from '../../src/pdf/differentialPdf';
import { buildReportPdf } from '../../src/pdf/reportPdf';
import {
  buildCharge,
  buildSignature,
} from '../../test/factories/reportEntries';
import {
  buildCheckoutReport,
  buildSignedReport,
} from '../../test/factories/reports';
import {
  buildPdfImages,
  getPdfText,
  listPageTexts,
} from '../../test/pdfContent';

const checkin = buildSignedReport();

describe.each([
  {
    name: 'check-out',
    buildPdfOf: (checkout: SignedReport) =>
      buildReportPdf(checkout, buildPdfImages(checkout)),
  },
  {
    name: 'differential',
    buildPdfOf: (checkout: SignedReport) =>
      buildDifferentialPdf(
        checkin,
        checkout,
        buildPdfImages(checkin, checkout),
      ),
  },
])('the $name PDF', ({ buildPdfOf }) => {
  function buildPdf(overrides: Parameters<typeof buildCheckoutReport>[1]) {
    return buildPdfOf(buildCheckoutReport(checkin, overrides));
  }

  it('itemises the settlement', () => {
    const charges = [
      buildCharge({
        kind: 'distance',
        quantity: 120,
        unitPriceCents: 30,
        amountCents: 3_600,
      }),
      buildCharge({
        kind: 'fuel',
        quantity: 30,
        unitPriceCents: 190,
        amountCents: 5_700,
      }),
      buildCharge({ kind: 'cleaning', amountCents: 6_500 }),
    ];

    expect(getPdfText(buildPdf({ charges }))).toContain(
      'Held €1,500.00 Extra distance · 120 km × €0.30 −€36.00 Fuel · 30 L × €1.90 −€57.00 Cleaning −€65.00 To return €1,342.00',
    );
  });

  it('shows charges above the deposit as an amount due', () => {
    const text = getPdfText(
      buildPdf({ charges: [buildCharge({ amountCents: 180_000 })] }),
    );

    expect(text).toContain('Amount due €300.00');
    expect(text).not.toContain('To return');
  });

  it('calls the balance provisional while an estimate is to follow', () => {
    const charges = [buildCharge({ kind: 'damage', amountCents: null })];

    expect(getPdfText(buildPdf({ charges }))).toContain(
      'Damage Estimate to follow To return €1,500.00 Provisional',
    );
  });

  it.each([
    ['absent', 'was absent at the return'],
    ['declined', 'declined to sign'],
  ] as const)(
    'states on page 1 that the renter did not sign: %s',
    (reason, expectedStatement) => {
      const signature = buildSignature({ signerName: 'Jonas Weber' });

      const [firstPage] = listPageTexts(
        buildPdf({
          renterSignature: null,
          declaration: { reason, explanation: 'Keys in the box.', signature },
        }),
      );

      expect(firstPage).toContain(
        `The renter did not sign: ${reason} Jonas Weber declares as witness that the renter ${expectedStatement}. Keys in the box.`,
      );
      expect(firstPage).toContain('Witness · Jonas Weber Signed');
    },
  );

  it('prints the comment of a renter who disagrees on page 1', () => {
    const [firstPage] = listPageTexts(
      buildPdf({ renterComment: 'It was there before.' }),
    );

    expect(firstPage).toContain('Renter’s comment It was there before.');
  });

  it('counts the distance from a corrected reading and cites the addendum', () => {
    const odometerCorrection = {
      addendumId: '0a1b2c3d-0000-4000-8000-000000000000',
      signedAt: '2027-06-06T08:00:00.000Z',
      originalKm: 452_000,
    };
    const baseline = {
      reportId: checkin.id,
      fingerprint: checkin.fingerprint,
      fuelEighths: 8,
      odometerKm: 45_200,
      odometerCorrection,
    };

    const text = getPdfText(
      buildPdf({ odometerKm: 45_820, checkin: baseline }),
    );

    expect(text).toContain(' 620 km');
    expect(text).toContain(
      'corrected from 452,000 km to 45,200 km by addendum 0A1B2C3D, signed 6 June 2027, 10:00',
    );
  });
});
