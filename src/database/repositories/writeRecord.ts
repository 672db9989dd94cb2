import { and, eq, sql } from 'drizzle-orm';

import type { Addendum } from '../../domain/entities/addendum';
import type { Entity, RecordByEntity } from '../../domain/entities/records';
import type { Rental } from '../../domain/entities/rental';
import type { Renter } from '../../domain/entities/renter';
import type { Report } from '../../domain/entities/report';
import type { Vehicle } from '../../domain/entities/vehicle';
import {
  deriveRentalStatus,
  findNextHandover,
} from '../../domain/rentalStatus';
import { normaliseSearchText } from '../../domain/text';
import type { Executor } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import * as tables from '../recordTables';
import { findRecord } from './recordRepository';
import { replaceRow } from './replaceRow';
import { refreshDraftRows, writeReportRow } from './reportRows';
import { buildSearchText } from './sqlFragments';

type RecordWriters = {
  [E in Entity]: (
    transaction: Executor,
    record: RecordByEntity[E],
  ) => Promise<void>;
};

const RECORD_WRITERS: RecordWriters = {
  branding: (transaction, record) =>
    replaceRow(transaction, tables.branding, record, {}),
  vehicle: writeVehicle,
  zone: (transaction, record) =>
    replaceRow(transaction, tables.zones, record, {
      vehicleId: record.vehicleId,
      order: record.order,
    }),
  equipmentItem: (transaction, record) =>
    replaceRow(transaction, tables.equipmentItems, record, {
      vehicleId: record.vehicleId,
      searchName: normaliseSearchText(record.name),
    }),
  renter: writeRenter,
  rental: writeRental,
  report: writeReport,
  addendum: writeAddendum,
};

const getReportStatesQuery = definePreparedQuery(executor => {
  const { reports } = tables;
  return executor
    .select({ type: reports.type, status: reports.status })
    .from(reports)
    .where(
      and(
        eq(reports.rentalId, sql.placeholder('rentalId')),
        eq(reports.deleted, false),
      ),
    );
});

/**
 * Stores `record` as given and refreshes every column derived from it, so the
 * result does not depend on the order in which records arrive. Queues nothing.
 */
export function writeRecord<E extends Entity>(
  transaction: Executor,
  entity: E,
  record: RecordByEntity[E],
): Promise<void> {
  return RECORD_WRITERS[entity](transaction, record);
}

async function writeVehicle(
  transaction: Executor,
  vehicle: Vehicle,
): Promise<void> {
  await replaceRow(transaction, tables.vehicles, vehicle, {
    archived: vehicle.archived || vehicle.deleted,
    odometerKm: vehicle.odometerKm,
    qrToken: vehicle.qrToken,
    searchName: normaliseSearchText(vehicle.name),
    searchPlate: normaliseSearchText(vehicle.plate),
    searchText: buildSearchText([
      vehicle.name,
      vehicle.plate,
      vehicle.model,
      vehicle.vin,
    ]),
  });
  await refreshDraftRows(transaction, 'vehicleId', vehicle.id);
}

async function writeRenter(
  transaction: Executor,
  renter: Renter,
): Promise<void> {
  await replaceRow(transaction, tables.renters, renter, {
    searchName: normaliseSearchText(renter.fullName),
    searchText: buildSearchText([
      renter.fullName,
      renter.email,
      renter.phone,
      renter.licenceNo,
    ]),
  });
  await refreshDraftRows(transaction, 'renterId', renter.id);
}

async function writeRental(
  transaction: Executor,
  rental: Rental,
): Promise<void> {
  await writeRentalRow(transaction, rental);
  await refreshDraftRows(transaction, 'id', rental.id);
}

async function writeRentalRow(
  transaction: Executor,
  rental: Rental,
): Promise<void> {
  const reportStates = await getReportStatesQuery(transaction).all({
    rentalId: rental.id,
  });
  const status = deriveRentalStatus(rental, reportStates);

  await replaceRow(transaction, tables.rentals, rental, {
    vehicleId: rental.vehicleId,
    renterId: rental.renterId,
    startAt: rental.startAt,
    endAt: rental.endAt,
    status,
    dueAt: findNextHandover(rental, status)?.dueAt ?? null,
  });
}

async function writeReport(
  transaction: Executor,
  report: Report,
): Promise<void> {
  await writeReportRow(transaction, report);
  const rental = await findRecord(transaction, 'rental', report.rentalId);
  if (rental) {
    await writeRentalRow(transaction, rental);
  }
}

async function writeAddendum(
  transaction: Executor,
  addendum: Addendum,
): Promise<void> {
  await replaceRow(transaction, tables.addenda, addendum, {
    reportId: addendum.reportId,
    vehicleId: addendum.signedContent.vehicle.id,
    signedAt: addendum.signedContent.signedAt,
    needsPdf: addendum.pdfMediaId === null,
  });
  const report = await findRecord(transaction, 'report', addendum.reportId);
  if (report) {
    await writeReportRow(transaction, report);
  }
}
