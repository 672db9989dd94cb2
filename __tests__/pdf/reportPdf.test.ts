import { buildReportPdf } from '../../src/pdf/reportPdf';
import {
  buildBranding,
  buildRates,
  buildVehicle,
} from '../../test/factories/records';
import {
  buildEquipmentEntry,
  buildPhoto,
  buildZoneEntry,
} from '../../test/factories/reportEntries';
import { buildSignedReport, buildSnapshot } from '../../test/factories/reports';
import {
  buildPdfImages,
  getPdfText,
  listPageTexts,
} from '../../test/pdfContent';

function buildPdf(overrides: Parameters<typeof buildSignedReport>[0] = {}) {
  const report = buildSignedReport(overrides);
  return buildReportPdf(report, buildPdfImages(report));
}

function buildBrandedSnapshot(overrides: Parameters<typeof buildBranding>[0]) {
  return buildSnapshot({ branding: buildBranding(overrides) });
}

function buildZones(
  zoneCount: number,
  overrides: Parameters<typeof buildZoneEntry>[0] = {},
) {
  return Array.from({ length: zoneCount }, () => buildZoneEntry(overrides));
}

describe('first page', () => {
  it.each([
    ['en', 'Check-in report Pick-up · 5 June 2027, 10:04'],
    ['en', 'Horizon 600 AB-123-CD Ducato · 2024 · Diesel · 80 L'],
    ['en', 'Times are UTC+02:00 Location 45.89920, 6.12940'],
    ['en', 'Odometer 45,000 km'],
    ['en', 'Fuel 8/8 about 80 L'],
    ['en', 'Deposit €1,500.00 held'],
    ['en', 'Renter · Camille Martin Signed 5 June 2027, 10:15'],
    ['fr', 'État des lieux de départ Départ · 5 juin 2027 à 10:04'],
    ['fr', 'Caution 1 500,00 €'],
    ['fr', 'Arrière OK 1 photo'],
    ['de', 'Übergabeprotokoll Abholung · 5. Juni 2027, 10:04'],
    ['de', 'Km-Stand 45.000 km'],
    ['de', 'Heck OK 1 Foto'],
  ] as const)('in %s reads "%s"', (language, expectedText) => {
    expect(listPageTexts(buildPdf({ language }))[0]).toContain(expectedText);
  });

  it('reads "location not recorded" without coordinates', () => {
    expect(buildPdf({ lat: null, lng: null }).html).toContain(
      'location not recorded',
    );
  });

  it('prints coordinates of zero', () => {
    expect(getPdfText(buildPdf({ lat: 0, lng: 0 }))).toContain(
      'Location 0.00000, 0.00000',
    );
  });

  it('says Charge, with no litres, for an electric vehicle', () => {
    const pdf = buildPdf(
      buildSnapshot({ vehicle: buildVehicle({ fuelType: 'electric' }) }),
    );

    expect(getPdfText(pdf)).toContain('Charge 8/8 at pick-up');
  });

  it('has a neutral letterhead for an account with no branding', () => {
    const pdf = buildPdf(
      buildBrandedSnapshot({ companyName: '', contactText: '' }),
    );

    expect(getPdfText(pdf)).toMatch(
      /^Vehicle condition Recorded with Vanproof/,
    );
  });

  it('cites the page that holds the dashboard photo', () => {
    const zoneEntries = buildZones(5, { condition: 'damaged' });
    const photos = [
      buildPhoto({ kind: 'odometer' }),
      ...zoneEntries.map(zone => buildPhoto({ zoneEntryId: zone.id })),
    ];

    const pages = listPageTexts(buildPdf({ zoneEntries, photos }));

    const pageNumber =
      pages.findIndex(page => page.includes('Other photos Dashboard')) + 1;
    expect(pageNumber).toBeGreaterThan(1);
    expect(pages[0]).toContain(`dashboard photo on page ${pageNumber}`);
  });

  it('names missing equipment', () => {
    const pdf = buildPdf({
      equipmentEntries: [buildEquipmentEntry({ state: 'missing', qty: 1 })],
    });

    expect(listPageTexts(pdf)[0]).toContain(
      'Equipment at pick-up: Levelling ramps (1 missing)',
    );
  });
});

describe('zones, levels and rates', () => {
  const knownDamage = {
    note: 'Old dent.',
    photo: null,
    firstSeenAt: '2027-04-11T08:00:00.000Z',
  };

  it('dates known damage', () => {
    const zoneEntries = buildZones(1, {
      condition: 'damaged',
      note: 'Old dent.',
      knownDamage,
    });

    expect(getPdfText(buildPdf({ zoneEntries }))).toContain(
      'Rear Known damage, present at pick-up Old dent. Damage first recorded on 11 April 2027.',
    );
  });

  it('prints a second dent as new, beside the known one', () => {
    const zoneEntries = buildZones(1, {
      condition: 'damaged',
      hasNewDamage: true,
      note: 'Second dent.',
      knownDamage,
    });

    expect(getPdfText(buildPdf({ type: 'checkout', zoneEntries }))).toContain(
      'Rear New damage Second dent. Known since 11 April 2027: Old dent.',
    );
  });

  it('does not report an item that was already missing at pick-up as a loss', () => {
    const count = { state: 'missing', qty: 0 } as const;

    const text = getPdfText(
      buildPdf({
        type: 'checkout',
        equipmentEntries: [buildEquipmentEntry({ ...count, previous: count })],
      }),
    );

    expect(text).toContain('Levelling ramps 2 missing as at pick-up');
    expect(text).not.toContain('Equipment at return');
  });

  it('prints the levels', () => {
    const pdf = buildPdf({
      levelEntries: [
        { kind: 'freshWater', value: 'half' },
        { kind: 'gas', value: null },
      ],
    });

    expect(getPdfText(pdf)).toContain('Levels Fresh water ½ Gas Not recorded');
  });

  it('prints only the agreed rates', () => {
    const rates = buildRates({ includedKmPerDay: 100, extraKmPriceCents: 30 });

    const text = getPdfText(buildPdf(buildBrandedSnapshot({ rates })));

    expect(text).toContain(
      'Distance included a day 100 km Included in this rental 500 km Each extra kilometre €0.30',
    );
    expect(text).not.toContain('Each litre');
  });

  it('omits the heading of each empty section', () => {
    expect(getPdfText(buildPdf())).not.toMatch(
      /Equipment|Levels|Agreed rates|Remarks|Terms|comment/,
    );
  });

  it('fits an undamaged check-in of eight photos on two pages', () => {
    expect(buildPdf({ zoneEntries: buildZones(8) }).pageCount).toBe(2);
  });
});

describe('typed text', () => {
  it('prints the contact details and terms', () => {
    const text = getPdfText(
      buildPdf(
        buildBrandedSnapshot({
          contactText: 'Annecy\n+33 4 50',
          termsText: 'No smoking.',
        }),
      ),
    );

    expect(text).toContain('Alpine Vans Annecy · +33 4 50');
    expect(text).toContain('Terms No smoking.');
  });

  it('prints markup in a note as typed', () => {
    const note = '<img src=x> & "quotes"';

    const pdf = buildPdf({ zoneEntries: buildZones(1, { note }) });

    expect(pdf.html).not.toContain('<img src=x>');
    expect(getPdfText(pdf)).toContain(note);
  });

  it('prints 20,000 characters of terms in full and in order', () => {
    const words = Array.from(
      { length: 2_000 },
      (_, index) => `clause${1_000 + index}`,
    );

    const pdf = buildPdf(buildBrandedSnapshot({ termsText: words.join(' ') }));

    expect(getPdfText(pdf).match(/clause\d+/g)).toEqual(words);
  });
});
