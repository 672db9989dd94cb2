import type { Inspection } from '../../domain/entities/report';
import type { Snapshot } from '../../domain/entities/snapshot';
import {
  formatCalendarDate,
  formatTimestamp,
  formatUtcOffset,
} from '../../i18n/dateFormat';
import { formatLitres } from '../../i18n/numberFormat';
import {
  addSpaceAbove,
  buildCardRow,
  buildRow,
  stackBlocks,
  type Block,
} from '../layout/blocks';
import type { Section } from '../layout/sections';
import { buildText, joinLines, joinParts } from '../layout/text';
import { measureTextWidthPx } from '../layout/textWidth';
import type { PdfContext } from '../pdfDocument';
import { buildPlate, measurePlateWidthPx } from './plate';

export interface Identity {
  vehicle: Omit<Snapshot['vehicle'], 'id'>;
  renter: Omit<Snapshot['renter'], 'id'>;
  rental: Pick<Snapshot['rental'], 'startAt' | 'endAt'>;
}

const COORDINATE_DECIMAL_COUNT = 5;
const LINE_GAP_PX = 3;
const PLATE_GAP_PX = 4;

/** The vehicle, renter and rental cards. An addendum has no `locationText`. */
export function buildIdentitySection(
  { vehicle, renter, rental }: Identity,
  locationText: string | null,
  context: PdfContext,
): Section {
  const { t, utcOffsetMinutes } = context;
  const cards = [
    buildCard(
      t('domain.vehicle'),
      buildVehicleTitle(vehicle),
      listVehicleDetails(vehicle, context),
    ),
    buildCard(
      t('domain.renter'),
      buildText(renter.fullName, 'strong'),
      listRenterDetails(renter, context),
    ),
    buildCard(
      t('domain.rental'),
      buildText(describePeriod(rental, context), 'strong'),
      [
        t('pdf.utcOffset', { offset: formatUtcOffset(utcOffsetMinutes) }),
        locationText,
      ],
    ),
  ];
  return { content: [buildCardRow(cards)] };
}

export function describeLocation(
  { lat, lng }: Pick<Inspection, 'lat' | 'lng'>,
  { t }: PdfContext,
): string {
  return lat === null || lng === null
    ? t('pdf.locationNotRecorded')
    : t('pdf.location', {
        latitude: lat.toFixed(COORDINATE_DECIMAL_COUNT),
        longitude: lng.toFixed(COORDINATE_DECIMAL_COUNT),
      });
}

function describePeriod(
  { startAt, endAt }: Identity['rental'],
  context: PdfContext,
): string {
  return context.t('pdf.period', {
    start: formatTimestamp(startAt, 'shortDateTime', context),
    end: formatTimestamp(endAt, 'shortDateTime', context),
  });
}

function buildCard(
  label: string,
  title: Block,
  details: (string | null)[],
): Block {
  return stackBlocks([
    buildText(label, 'label'),
    addSpaceAbove(LINE_GAP_PX, title),
    addSpaceAbove(LINE_GAP_PX, buildText(joinParts(details, '\n'), 'detail')),
  ]);
}

/** The plate follows the name on its line when both fit, and goes under it otherwise. */
function buildVehicleTitle({ name, plate }: Identity['vehicle']): Block {
  const nameBlock = buildText(name, 'strong');
  const nameWidthPx = Math.ceil(measureTextWidthPx(name, 'strong'));
  const inlineTitle = buildRow(
    [{ block: nameBlock, widthPx: nameWidthPx }, { block: buildPlate(plate) }],
    { gapPx: PLATE_GAP_PX, align: 'center' },
  );
  const stackedTitle = stackBlocks([
    nameBlock,
    addSpaceAbove(LINE_GAP_PX, buildPlate(plate)),
  ]);
  return widthPx =>
    nameWidthPx + PLATE_GAP_PX + measurePlateWidthPx(plate) <= widthPx
      ? inlineTitle(widthPx)
      : stackedTitle(widthPx);
}

function listVehicleDetails(
  { model, year, fuelType, tankLitres, vin }: Identity['vehicle'],
  { t, language }: PdfContext,
): (string | null)[] {
  return [
    joinParts([
      model,
      year,
      fuelType !== 'other' && t(`domain.fuelType.${fuelType}`),
      fuelType !== 'electric' &&
        tankLitres &&
        formatLitres(tankLitres, language),
    ]),
    vin && `${t('pdf.vin')} ${vin}`,
  ];
}

function listRenterDetails(
  { email, phone, address, licenceNo, licenceExpiry }: Identity['renter'],
  { t, language }: PdfContext,
): (string | null)[] {
  return [
    email,
    phone,
    address && joinLines(address, ', '),
    licenceNo && `${t('pdf.licence')} ${licenceNo}`,
    licenceExpiry &&
      t('pdf.licenceExpiry', {
        date: formatCalendarDate(licenceExpiry, 'shortDate', language),
      }),
  ];
}
