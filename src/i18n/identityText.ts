import type { AddendumContent } from '../domain/entities/addendum';
import type { Inspection } from '../domain/entities/report';
import type { Snapshot } from '../domain/entities/snapshot';
import { formatReference } from '../domain/fingerprint';
import { joinLines, joinParts } from '../domain/text';
import { formatCalendarDate, formatTimestamp } from './dateFormat';
import { formatLitres } from './numberFormat';
import type { TextContext } from './textContext';
import { describeModel } from './vehicleText';

export interface Identity {
  vehicle: Omit<Snapshot['vehicle'], 'id'>;
  renter: Omit<Snapshot['renter'], 'id'>;
  rental: Pick<Snapshot['rental'], 'startAt' | 'endAt'>;
}

const COORDINATE_DECIMAL_COUNT = 5;

export function describeLocation(
  { lat, lng }: Pick<Inspection, 'lat' | 'lng'>,
  { t }: TextContext,
): string {
  return lat === null || lng === null
    ? t('pdf.locationNotRecorded')
    : t('pdf.location', {
        latitude: lat.toFixed(COORDINATE_DECIMAL_COUNT),
        longitude: lng.toFixed(COORDINATE_DECIMAL_COUNT),
      });
}

export function describePeriod(
  { startAt, endAt }: Identity['rental'],
  context: TextContext,
): string {
  return context.t('pdf.period', {
    start: formatTimestamp(startAt, 'shortDateTime', context),
    end: formatTimestamp(endAt, 'shortDateTime', context),
  });
}

export function listVehicleDetails(
  { model, year, fuelType, tankLitres, vin }: Identity['vehicle'],
  { t, language }: TextContext,
): (string | null)[] {
  return [
    joinParts([
      describeModel({ model, year, fuelType }, t),
      fuelType !== 'electric' &&
        tankLitres &&
        formatLitres(tankLitres, language),
    ]),
    vin && `${t('pdf.vin')} ${vin}`,
  ];
}

export function listRenterDetails(
  { email, phone, address, licenceNo, licenceExpiry }: Identity['renter'],
  { t, language }: TextContext,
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

/** Names the `report` that an addendum belongs to. */
export function describeAddendumSubject(
  report: AddendumContent['report'],
  context: TextContext,
): string {
  return context.t(`pdf.addendum.subject.${report.type}`, {
    reference: formatReference(report.id),
    time: formatTimestamp(report.signedAt, 'dateTime', context),
  });
}
