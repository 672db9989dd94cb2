import {
  formatFingerprint,
  formatReference,
} from '../../src/domain/fingerprint';
import { buildAddendumPdf } from '../../src/pdf/addendumPdf';
import { buildPhoto, buildZoneEntry } from '../../test/factories/reportEntries';
import {
  buildAddendum,
  buildCheckoutReport,
  buildSignedReport,
} from '../../test/factories/reports';
import {
  buildPdfImages,
  getPdfText,
  listImageUris,
} from '../../test/pdfContent';

const checkout = buildCheckoutReport(buildSignedReport());

function buildPdf(overrides: Parameters<typeof buildAddendum>[1] = {}) {
  const addendum = buildAddendum(checkout, overrides);
  return buildAddendumPdf(addendum, buildPdfImages(addendum));
}

describe('buildAddendumPdf', () => {
  it('is dated by its own signature', () => {
    expect(getPdfText(buildPdf())).toContain('Addendum 11 June 2027, 08:10');
  });

  it('identifies the report that it adds to', () => {
    const text = getPdfText(buildPdf());

    expect(text).toContain(
      `Addendum to check-out report ${formatReference(checkout.id)} (return), signed 10 June 2027, 09:44`,
    );
    expect(text).toContain(formatFingerprint(checkout.fingerprint));
  });

  it('prints its text under the damaged zone', () => {
    const { zoneId, zoneNameSnapshot } = buildZoneEntry();

    expect(
      getPdfText(
        buildPdf({
          damagedZone: { zoneId, zoneNameSnapshot },
          text: 'Cracked light.',
        }),
      ),
    ).toContain('Rear Damage recorded after signing Cracked light.');
  });

  it('embeds its photos and its signature', () => {
    const photos = [
      buildPhoto({ kind: 'annotation' }),
      buildPhoto({ kind: 'annotation' }),
    ];

    expect(listImageUris(buildPdf({ photos }))).toHaveLength(3);
  });

  it('prints a corrected reading with the corrected distance', () => {
    const pdf = buildPdf({
      odometerCorrection: {
        previousKm: 458_200,
        correctedKm: 45_820,
        correctedDistanceKm: 620,
      },
    });

    expect(getPdfText(pdf)).toMatch(
      /Previous odometer 458,200 km.*Corrected odometer 45,820 km.*Distance driven 620 km/,
    );
  });

  it('prints no distance before the return', () => {
    const pdf = buildPdf({
      odometerCorrection: {
        previousKm: 452_000,
        correctedKm: 45_200,
        correctedDistanceKm: null,
      },
    });

    expect(getPdfText(pdf)).not.toContain('Distance driven');
  });
});
