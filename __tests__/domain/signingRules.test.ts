import {
  findOdometerWarning,
  listSigningBlockers,
} from '../../src/domain/signingRules';
import { buildPhoto, buildZoneEntry } from '../../test/factories/reportEntries';
import {
  buildCheckoutReport,
  buildSignedContent,
  buildSignedReport,
} from '../../test/factories/reports';

it('requires a photo of the zone itself, not only of its equipment', () => {
  const entry = buildZoneEntry();
  const photos = [buildPhoto({ kind: 'equipment', zoneEntryId: entry.id })];

  const blockers = listSigningBlockers(
    buildSignedContent({ zoneEntries: [entry], photos }),
  );

  expect(blockers).toEqual([{ kind: 'photoRequired', entry }]);
});

it('requires a condition for each zone', () => {
  const entry = buildZoneEntry({ condition: null });

  const blockers = listSigningBlockers(
    buildSignedContent({ zoneEntries: [entry] }),
  );

  expect(blockers).toEqual([{ kind: 'conditionRequired', entry }]);
});

it('blocks a check-out reading below the check-in reading', () => {
  const checkout = buildCheckoutReport(
    buildSignedReport({ odometerKm: 45_000 }),
    { odometerKm: 44_900 },
  );

  expect(listSigningBlockers(checkout.signedContent)).toEqual([
    { kind: 'odometerBelowCheckin' },
  ]);
});

it.each([
  ['checkout', 55_001, 'farAboveLastReading'],
  ['checkout', 55_000, null],
  ['checkin', 44_999, 'belowLastReading'],
  ['checkin', 45_000, null],
] as const)(
  'for a %s at %i km after 45,000 km, warns with %s',
  (type, odometerKm, expected) => {
    expect(findOdometerWarning(type, odometerKm, 45_000)).toBe(expected);
  },
);
