import { and, eq, ne, sql, type SQL } from 'drizzle-orm';

import type {
  EquipmentItem,
  Vehicle,
  Zone,
} from '../../domain/entities/vehicle';
import type { PageRequest, VehicleSummary } from '../../domain/summaries';
import { normaliseSearchText } from '../../domain/text';
import {
  groupEquipmentByZone,
  type ZoneLayout,
} from '../../domain/vehicleLayout';
import type { Executor } from '../database';
import { equipmentItems, vehicles, zones } from '../recordTables';
import { containsTerm, vehicleCover } from './sqlFragments';

export interface VehicleFilter {
  /** Without it, archived vehicles are listed after the others. */
  isArchived?: boolean;
  searchTerm: string;
}

const isVisible = sql`(NOT vehicles.deleted OR EXISTS (
  SELECT 1 FROM rentals
  WHERE rentals.vehicle_id = vehicles.id AND rentals.status IS NOT NULL
))`;

const summaryColumns = {
  vehicle: vehicles.record,
  isArchived: vehicles.archived,
  currentOdometerKm: sql<number>`max(vehicles.odometer_km, coalesce((
    SELECT max(reports.odometer_km) FROM reports
    WHERE reports.vehicle_id = vehicles.id
  ), 0))`,
  cover: vehicleCover,
  rentedUntil: selectEarliestDueTime('active'),
  nextPickUpAt: selectEarliestDueTime('planned'),
};

export function listVehicleSummaries(
  executor: Executor,
  { isArchived, searchTerm }: VehicleFilter,
  { offset, limit }: PageRequest,
): Promise<VehicleSummary[]> {
  return executor
    .select(summaryColumns)
    .from(vehicles)
    .where(
      and(
        isArchived === undefined
          ? undefined
          : eq(vehicles.archived, isArchived),
        containsTerm(vehicles.searchText, searchTerm),
        isVisible,
      ),
    )
    .orderBy(vehicles.archived, vehicles.searchName, vehicles.id)
    .limit(limit)
    .offset(offset);
}

export function countVehicles(
  executor: Executor,
  isArchived: boolean,
): Promise<number> {
  return executor.$count(
    vehicles,
    and(eq(vehicles.archived, isArchived), isVisible),
  );
}

export function findVehicleSummary(
  executor: Executor,
  vehicleId: string,
): Promise<VehicleSummary | null> {
  return findSummary(executor, eq(vehicles.id, vehicleId));
}

export function findVehicleByQrToken(
  executor: Executor,
  qrToken: string,
): Promise<VehicleSummary | null> {
  return findSummary(executor, eq(vehicles.qrToken, qrToken));
}

/** Compares plates without their separators. */
export async function findOtherVehicleWithPlate(
  executor: Executor,
  plate: string,
  excludedVehicleId = '',
): Promise<Vehicle | null> {
  const summary = await findSummary(
    executor,
    and(
      eq(vehicles.searchPlate, normaliseSearchText(plate)),
      ne(vehicles.id, excludedVehicleId),
    ),
  );
  return summary?.vehicle ?? null;
}

export async function listZones(
  executor: Executor,
  vehicleId: string,
): Promise<Zone[]> {
  const rows = await executor
    .select({ record: zones.record })
    .from(zones)
    .where(and(eq(zones.vehicleId, vehicleId), eq(zones.deleted, false)))
    .orderBy(zones.order, zones.id);
  return rows.map(row => row.record);
}

export async function listEquipmentItems(
  executor: Executor,
  vehicleId: string,
): Promise<EquipmentItem[]> {
  const rows = await executor
    .select({ record: equipmentItems.record })
    .from(equipmentItems)
    .where(
      and(
        eq(equipmentItems.vehicleId, vehicleId),
        eq(equipmentItems.deleted, false),
      ),
    )
    .orderBy(equipmentItems.searchName, equipmentItems.id);
  return rows.map(row => row.record);
}

export async function readVehicleLayout(
  executor: Executor,
  vehicleId: string,
): Promise<ZoneLayout[]> {
  return groupEquipmentByZone(
    await listZones(executor, vehicleId),
    await listEquipmentItems(executor, vehicleId),
  );
}

export async function listActiveVehicleIds(
  executor: Executor,
): Promise<string[]> {
  const rows = await executor
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(eq(vehicles.archived, false));
  return rows.map(row => row.id);
}

async function findSummary(
  executor: Executor,
  condition: SQL | undefined,
): Promise<VehicleSummary | null> {
  const [summary] = await executor
    .select(summaryColumns)
    .from(vehicles)
    .where(and(condition, isVisible))
    .limit(1);
  return summary ?? null;
}

function selectEarliestDueTime(
  status: 'planned' | 'active',
): SQL<string | null> {
  return sql`(
    SELECT min(rentals.due_at) FROM rentals
    WHERE rentals.vehicle_id = vehicles.id AND rentals.status = ${status}
  )`;
}
