import {
  formatFingerprint,
  formatReference,
  formatShortFingerprint,
} from '../../src/domain/fingerprint';
import { buildReportPdf } from '../../src/pdf/reportPdf';
import { buildBranding } from '../../test/factories/records';
import {
  buildMediaReference,
  buildPhoto,
  buildZoneEntry,
} from '../../test/factories/reportEntries';
import { buildSignedReport, buildSnapshot } from '../../test/factories/reports';
import {
  buildPdfImages,
  getPdfText,
  listImageUris,
  listPageTexts,
} from '../../test/pdfContent';

function buildPdfWithPhoto(overrides: Parameters<typeof buildPhoto>[0]) {
  const zone = buildZoneEntry();
  const report = buildSignedReport({
    zoneEntries: [zone],
    photos: [buildPhoto({ zoneEntryId: zone.id, ...overrides })],
  });
  return buildReportPdf(report, buildPdfImages(report));
}

describe('images', () => {
  it('embeds the logo, eight photos and two signatures once each', () => {
    const report = buildSignedReport({
      ...buildSnapshot({
        branding: buildBranding({ logo: buildMediaReference() }),
      }),
      zoneEntries: Array.from({ length: 8 }, () => buildZoneEntry()),
    });
    const images = buildPdfImages(report);

    const uris = listImageUris(buildReportPdf(report, images));

    expect(uris).toHaveLength(11);
    expect(new Set(uris)).toEqual(new Set(images.values()));
  });

  it('has no script and no file or network address', () => {
    expect(buildPdfWithPhoto({}).html).not.toMatch(/<script|:\/\//);
  });

  it('draws an annotation from corner to corner of the printed photo', () => {
    const { html } = buildPdfWithPhoto({
      width: 3000,
      height: 4000,
      annotations: [
        {
          tool: 'freehand',
          color: 'red',
          points: [
            [0, 0],
            [1, 1],
          ],
        },
      ],
    });

    const [, photoSize] = html.match(/class="overlay" viewBox="0 0 ([^"]+)"/)!;
    expect(html).toContain(`d="M0 0 L${photoSize}"`);
  });

  it('marks a photo from the gallery as imported', () => {
    expect(
      getPdfText(buildPdfWithPhoto({ captureSource: 'gallery' })),
    ).toContain('Photo imported');
  });

  it('prints "signature image missing" for a signature that is confirmed lost', () => {
    const report = buildSignedReport();
    const { mediaId } = report.signedContent.ownerSignature;

    const pdf = buildReportPdf(
      report,
      buildPdfImages(report).set(mediaId, null),
    );

    expect(getPdfText(pdf)).toContain(
      'Owner · Alpine Vans signature image missing Signed',
    );
  });

  describe('of an unavailable photo', () => {
    const report = buildSignedReport();
    const { mediaId, sha256 } = report.signedContent.photos[0]!;

    it('prints "photo missing" with the hash once it is confirmed lost', () => {
      const text = getPdfText(
        buildReportPdf(report, buildPdfImages(report).set(mediaId, null)),
      );

      expect(text).toContain(`photo missing SHA-256 ${sha256.slice(0, 16)}`);
    });

    it('throws when its key is absent', () => {
      const images = buildPdfImages(report);
      images.delete(mediaId);

      expect(() => buildReportPdf(report, images)).toThrow(mediaId);
    });

    it('throws for a file address', () => {
      const images = buildPdfImages(report).set(mediaId, 'file:///photo.jpg');

      expect(() => buildReportPdf(report, images)).toThrow(mediaId);
    });
  });
});

describe('evidence', () => {
  const report = buildSignedReport({
    zoneEntries: Array.from({ length: 24 }, () => buildZoneEntry()),
  });
  const pages = listPageTexts(buildReportPdf(report, buildPdfImages(report)));

  it('ends each page with the reference, the fingerprint and its number', () => {
    const footer = `Ref. ${formatReference(report.id)} · Fingerprint ${formatShortFingerprint(report.fingerprint)} · full value on the last page`;

    expect(pages).toEqual(
      pages.map((_page, index) =>
        expect.stringContaining(
          `${footer} Page ${index + 1} of ${pages.length}`,
        ),
      ),
    );
  });

  it('prints the full fingerprint on the last page', () => {
    expect(pages.at(-1)).toContain(formatFingerprint(report.fingerprint));
  });

  it('lists the hash of each photo and signature on the last page', () => {
    const { photos, ownerSignature, renterSignature } = report.signedContent;

    expect(pages.at(-1)!.match(/[0-9a-f]{64}/g)).toEqual(
      [...photos, ownerSignature, renterSignature!].map(file => file.sha256),
    );
  });
});
