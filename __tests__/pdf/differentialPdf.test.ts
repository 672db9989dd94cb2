import { formatFingerprint } from '../../src/domain/fingerprint';
import {
  buildDifferentialPdf,
  listDifferentialPhotos,
} from '../../src/pdf/differentialPdf';
import { buildVehicle } from '../../test/factories/records';
import {
  buildEquipmentEntry,
  buildPhoto,
  buildZoneEntry,
} from '../../test/factories/reportEntries';
import {
  buildCheckoutReport,
  buildSignedReport,
  buildSnapshot,
} from '../../test/factories/reports';
import {
  buildPdfImages,
  getPdfText,
  listImageUris,
  listPageTexts,
} from '../../test/pdfContent';

type Overrides = Parameters<typeof buildSignedReport>[0];

const front = buildZoneEntry({ zoneNameSnapshot: 'Front', region: 'front' });
const rear = buildZoneEntry();
const ramps = buildEquipmentEntry();

function buildPdf(checkinOverrides: Overrides, checkoutOverrides: Overrides) {
  const checkin = buildSignedReport(checkinOverrides);
  const checkout = buildCheckoutReport(checkin, checkoutOverrides);
  return buildDifferentialPdf(
    checkin,
    checkout,
    buildPdfImages(checkin, checkout),
  );
}

describe('a return with 620 km, 5/8 of 80 L and a damaged rear', () => {
  const pdf = buildPdf(
    { zoneEntries: [front, rear] },
    {
      zoneEntries: [
        front,
        { ...rear, condition: 'damaged', hasNewDamage: true },
      ],
    },
  );

  it.each([
    'Distance driven 620 km 45,000 to 45,620 km',
    'Fuel −3/8 (30 L) 8/8 to 5/8',
    'Zones changed 1 of 2 Rear',
    'Rear New damage: OK to Damaged Check-in · Pick-up Check-out · Return',
    'To return €1,500.00',
  ])('reads "%s" on page 1', expectedText => {
    expect(listPageTexts(pdf)[0]).toContain(expectedText);
  });

  it('highlights only the rear', () => {
    const highlights = [
      ...pdf.html.matchAll(/data-highlight="(\w+)".*?<p [^>]*>([^<]*)/g),
    ];

    expect(highlights.map(match => match.slice(1))).toEqual([
      ['danger', 'Rear'],
    ]);
  });

  it('prints the unchanged zone after the changed one', () => {
    expect(getPdfText(pdf)).toMatch(
      /Rear New damage.*Unchanged zones.*Front OK/,
    );
  });
});

it.each([
  ['2027-06-10T07:32:00.000Z', '5 Jun 2027 to 10 Jun 2027'],
  ['2027-06-05T16:00:00.000Z', '5 Jun 2027'],
])('dates a return at %s as "%s"', (startedAt, expectedDates) => {
  expect(getPdfText(buildPdf({}, { startedAt }))).toContain(
    `Before and after ${expectedDates} Vehicle`,
  );
});

describe('fuel', () => {
  it('prints a gain with a plus sign', () => {
    expect(
      getPdfText(buildPdf({ fuelEighths: 4 }, { fuelEighths: 5 })),
    ).toContain('Fuel +1/8 (10 L)');
  });

  it('says Charge, with no litres, for an electric vehicle', () => {
    const snapshot = buildSnapshot({
      vehicle: buildVehicle({ fuelType: 'electric' }),
    });

    expect(getPdfText(buildPdf(snapshot, {}))).toContain(
      'Charge −3/8 8/8 to 5/8',
    );
  });
});

describe('changes', () => {
  it('prints both versions of a changed note', () => {
    const pdf = buildPdf(
      { zoneEntries: [{ ...rear, note: 'Dusty.' }] },
      { zoneEntries: [{ ...rear, note: 'Muddy.' }] },
    );

    expect(getPdfText(pdf)).toMatch(
      /Rear Note changed.*At pick-up: Dusty\. At return: Muddy\./,
    );
  });

  it('lists a zone that only one report has as such', () => {
    const text = getPdfText(
      buildPdf({ zoneEntries: [front] }, { zoneEntries: [rear] }),
    );

    expect(text).toContain('Front Only in the check-in · OK');
    expect(text).toContain('Rear Only in the check-out · OK');
  });

  it('lists only the equipment that changed', () => {
    const hose = buildEquipmentEntry({ nameSnapshot: 'Hose' });

    const text = getPdfText(
      buildPdf(
        { equipmentEntries: [ramps, hose] },
        { equipmentEntries: [{ ...ramps, state: 'missing', qty: 1 }, hose] },
      ),
    );

    expect(text).toContain('Levelling ramps 2 present 1 missing');
    expect(text).not.toContain('Hose');
  });

  it('lists an item that only one report has as such', () => {
    expect(getPdfText(buildPdf({}, { equipmentEntries: [ramps] }))).toContain(
      'Levelling ramps Only in the check-out 2 present',
    );
  });

  it('compares the levels', () => {
    const pdf = buildPdf(
      { levelEntries: [{ kind: 'gas', value: 'full' }] },
      { levelEntries: [{ kind: 'gas', value: 'empty' }] },
    );

    expect(getPdfText(pdf)).toContain('Levels Pick-up Return Gas Full Empty');
  });
});

describe('photos and evidence', () => {
  const table = buildEquipmentEntry({ nameSnapshot: 'Table' });
  const buildPhotos = () => [
    buildPhoto({ kind: 'odometer' }),
    buildPhoto({ zoneEntryId: rear.id }),
    buildPhoto({
      kind: 'equipment',
      zoneEntryId: rear.id,
      equipmentEntryId: table.id,
    }),
    buildPhoto({
      kind: 'equipment',
      zoneEntryId: rear.id,
      equipmentEntryId: ramps.id,
    }),
  ];
  const checkin = buildSignedReport({
    zoneEntries: [rear],
    equipmentEntries: [ramps, table],
    photos: buildPhotos(),
  });
  const checkout = buildCheckoutReport(checkin, {
    equipmentEntries: [ramps, { ...table, state: 'damaged' }],
    photos: buildPhotos(),
  });
  const images = buildPdfImages(checkin, checkout);
  const photos = listDifferentialPhotos(
    checkin.signedContent,
    checkout.signedContent,
  );
  const pdf = buildDifferentialPdf(checkin, checkout, images);

  it('lists every photo except those of unchanged equipment', () => {
    const expectedPhotos = [checkin, checkout]
      .flatMap(report => report.signedContent.photos)
      .filter(photo => photo.equipmentEntryId !== ramps.id);

    expect(new Set(photos)).toEqual(new Set(expectedPhotos));
  });

  it('embeds the listed photos and the check-out signatures once each', () => {
    const { ownerSignature, renterSignature } = checkout.signedContent;
    const expectedUris = [...photos, ownerSignature, renterSignature!].map(
      file => images.get(file.mediaId),
    );

    expect(listImageUris(pdf).sort()).toEqual(expectedUris.sort());
  });

  it.each([checkin, checkout])(
    'prints the $type fingerprint on the last page',
    report => {
      expect(listPageTexts(pdf).at(-1)).toContain(
        formatFingerprint(report.fingerprint),
      );
    },
  );
});
