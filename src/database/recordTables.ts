/**
 * One table for each synced entity. `record` holds the record exactly as it
 * syncs; every other column is derived from records, for queries. `record` is
 * last, so SQLite reads its overflow pages only when a query selects it.
 */
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Addendum } from '../domain/entities/addendum';
import type { Branding } from '../domain/entities/branding';
import type { Rental, RentalStatus } from '../domain/entities/rental';
import type { Renter } from '../domain/entities/renter';
import type {
  Report,
  ReportStatus,
  ReportType,
} from '../domain/entities/report';
import type { EquipmentItem, Vehicle, Zone } from '../domain/entities/vehicle';
import type { ReportSummary } from '../domain/summaries';

const identityColumns = {
  id: text().primaryKey(),
  deleted: integer({ mode: 'boolean' }).notNull(),
};

function defineJsonColumn<Value>() {
  return text({ mode: 'json' }).$type<Value>().notNull();
}

export const branding = sqliteTable('branding', {
  ...identityColumns,
  record: defineJsonColumn<Branding>(),
});

export const vehicles = sqliteTable(
  'vehicles',
  {
    ...identityColumns,
    archived: integer({ mode: 'boolean' }).notNull(),
    odometerKm: integer().notNull(),
    qrToken: text().notNull(),
    searchName: text().notNull(),
    searchPlate: text().notNull(),
    searchText: text().notNull(),
    record: defineJsonColumn<Vehicle>(),
  },
  table => [
    index('vehicles_by_name').on(table.archived, table.searchName, table.id),
  ],
);

export const zones = sqliteTable(
  'zones',
  {
    ...identityColumns,
    vehicleId: text().notNull(),
    order: integer().notNull(),
    record: defineJsonColumn<Zone>(),
  },
  table => [index('zones_by_vehicle').on(table.vehicleId)],
);

export const equipmentItems = sqliteTable(
  'equipment_items',
  {
    ...identityColumns,
    vehicleId: text().notNull(),
    searchName: text().notNull(),
    record: defineJsonColumn<EquipmentItem>(),
  },
  table => [index('equipment_items_by_vehicle').on(table.vehicleId)],
);

export const renters = sqliteTable(
  'renters',
  {
    ...identityColumns,
    searchName: text().notNull(),
    searchText: text().notNull(),
    record: defineJsonColumn<Renter>(),
  },
  table => [index('renters_by_name').on(table.searchName, table.id)],
);

export const rentals = sqliteTable(
  'rentals',
  {
    ...identityColumns,
    vehicleId: text().notNull(),
    renterId: text().notNull(),
    startAt: text().notNull(),
    endAt: text().notNull(),
    /** From `deriveRentalStatus`. Null hides the rental. */
    status: text().$type<RentalStatus>(),
    /** The time of the next handover. */
    dueAt: text(),
    record: defineJsonColumn<Rental>(),
  },
  table => [
    index('rentals_by_status').on(table.status, table.dueAt, table.startAt),
    index('rentals_by_due_time').on(table.dueAt),
    index('rentals_by_vehicle').on(table.vehicleId, table.status, table.dueAt),
    index('rentals_by_renter').on(table.renterId, table.status),
  ],
);

export const reports = sqliteTable(
  'reports',
  {
    ...identityColumns,
    /** Unique and chronological. It is also the rowid in `report_search`. */
    sortKey: integer().notNull().unique('reports_by_sort_key'),
    rentalId: text().notNull(),
    vehicleId: text(),
    renterId: text(),
    type: text().$type<ReportType>().notNull(),
    status: text().$type<ReportStatus>().notNull(),
    localDate: text().notNull(),
    signedAt: text(),
    /** `signedAt`, or the time of receipt if that is earlier. */
    effectiveAt: text(),
    /** The signed reading, or its latest correction. Null for a draft. */
    odometerKm: integer(),
    needsPdf: integer({ mode: 'boolean' }).notNull(),
    needsSending: integer({ mode: 'boolean' }).notNull(),
    summary: defineJsonColumn<ReportSummary>(),
    record: defineJsonColumn<Report>(),
  },
  table => [
    index('reports_by_rental').on(table.rentalId, table.signedAt),
    index('reports_by_status').on(table.status, table.deleted, table.sortKey),
    index('reports_by_vehicle').on(table.vehicleId, table.sortKey),
    index('reports_by_vehicle_signing').on(
      table.vehicleId,
      table.effectiveAt,
      table.signedAt,
      table.type,
      table.id,
    ),
    index('reports_by_vehicle_odometer').on(table.vehicleId, table.odometerKm),
    index('reports_by_renter').on(table.renterId, table.sortKey),
    index('reports_by_pdf_need').on(table.needsPdf),
    index('reports_by_sending_need').on(table.needsSending, table.sortKey),
  ],
);

export const addenda = sqliteTable(
  'addenda',
  {
    ...identityColumns,
    reportId: text().notNull(),
    vehicleId: text().notNull(),
    signedAt: text().notNull(),
    needsPdf: integer({ mode: 'boolean' }).notNull(),
    record: defineJsonColumn<Addendum>(),
  },
  table => [
    index('addenda_by_report').on(table.reportId, table.signedAt),
    index('addenda_by_vehicle').on(table.vehicleId, table.signedAt),
    index('addenda_by_pdf_need').on(table.needsPdf),
  ],
);
