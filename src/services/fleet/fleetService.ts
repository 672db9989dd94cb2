import { getRecord } from '../../database/repositories/recordRepository';
import {
  countRentals,
  listRentalSummaries,
} from '../../database/repositories/rentalRepository';
import {
  countVehicles,
  findOtherVehicleWithPlate,
  findVehicleByQrToken,
  findVehicleSummary,
  listVehicleSummaries,
  readVehicleLayout,
  type VehicleFilter,
} from '../../database/repositories/vehicleRepository';
import type { Executor } from '../../database/database';
import type { Language } from '../../domain/entities/fields';
import { ZONE_REGIONS, type Vehicle } from '../../domain/entities/vehicle';
import { assertFound } from '../../domain/errors';
import { parseQrPayload } from '../../domain/qrCode';
import type { PageRequest, VehicleSummary } from '../../domain/summaries';
import { createRecordWriter } from '../recordWriter';
import type { ServiceContext } from '../serviceContext';

export type VehicleInput = Omit<
  Vehicle,
  'id' | 'updatedAt' | 'deleted' | 'qrToken' | 'archived'
>;

export type ScanResult =
  | { kind: 'vehicle'; summary: VehicleSummary }
  | { kind: 'otherAccount' | 'otherApp' };

export function createFleetService(context: ServiceContext) {
  const { database, texts } = context;
  const { createUuid } = context.adapters.random;
  const { saveRecord, deleteRecord } = createRecordWriter(context);

  function listVehicles(
    filter: VehicleFilter,
    page: PageRequest,
  ): Promise<VehicleSummary[]> {
    return database.runQuery(executor =>
      listVehicleSummaries(executor, filter, page),
    );
  }

  function getVehicleCount({
    isArchived,
  }: {
    isArchived: boolean;
  }): Promise<number> {
    return database.runQuery(executor => countVehicles(executor, isArchived));
  }

  async function getVehicle(vehicleId: string): Promise<VehicleSummary> {
    const summary = await database.runQuery(executor =>
      findVehicleSummary(executor, vehicleId),
    );
    assertFound(summary, 'vehicle', vehicleId);
    return summary;
  }

  /** `vehicleId` is the vehicle being edited, if any. */
  function findDuplicatePlate(
    plate: string,
    vehicleId?: string,
  ): Promise<Vehicle | null> {
    return database.runQuery(executor =>
      findOtherVehicleWithPlate(executor, plate, vehicleId),
    );
  }

  async function resolveQrCode(payload: string): Promise<ScanResult> {
    const qrToken = parseQrPayload(payload);
    if (!qrToken) {
      return { kind: 'otherApp' };
    }
    const summary = await database.runQuery(executor =>
      findVehicleByQrToken(executor, qrToken),
    );
    return summary ? { kind: 'vehicle', summary } : { kind: 'otherAccount' };
  }

  /** Finds the vehicle's active rental, else its next planned one. */
  function findCurrentRentalId(vehicleId: string): Promise<string | null> {
    return database.runQuery(async executor => {
      const firstRow = { offset: 0, limit: 1 };
      const [active] = await listRentalSummaries(
        executor,
        { vehicleId, status: 'active' },
        firstRow,
      );
      const [planned] = await listRentalSummaries(
        executor,
        { vehicleId, status: 'planned' },
        firstRow,
      );
      return (active ?? planned)?.rental.id ?? null;
    });
  }

  /** Adds the default zones, named in `language`. */
  function createVehicle(
    input: VehicleInput,
    language: Language,
  ): Promise<string> {
    return database.runTransaction(async transaction => {
      const vehicleId = await saveNewVehicle(transaction, input);
      for (const [order, region] of ZONE_REGIONS.entries()) {
        const name = texts.getDefaultZoneName(region, language);
        await saveRecord(transaction, 'zone', {
          id: createUuid(),
          vehicleId,
          name,
          region,
          order,
        });
      }
      return vehicleId;
    });
  }

  /** Creates a vehicle with copies of another's zones and equipment. */
  function duplicateVehicle(
    sourceVehicleId: string,
    input: VehicleInput,
  ): Promise<string> {
    return database.runTransaction(async transaction => {
      const vehicleId = await saveNewVehicle(transaction, input);
      const layout = await readVehicleLayout(transaction, sourceVehicleId);
      for (const { zone, equipmentItems } of layout) {
        const zoneId = createUuid();
        await saveRecord(transaction, 'zone', {
          ...zone,
          id: zoneId,
          vehicleId,
        });
        for (const item of equipmentItems) {
          await saveRecord(transaction, 'equipmentItem', {
            ...item,
            id: createUuid(),
            vehicleId,
            zoneId,
          });
        }
      }
      return vehicleId;
    });
  }

  function updateVehicle(
    vehicleId: string,
    changes: Partial<VehicleInput & Pick<Vehicle, 'archived'>>,
  ): Promise<void> {
    return database.runTransaction(transaction =>
      saveChanges(transaction, vehicleId, changes),
    );
  }

  function restoreVehicle(vehicleId: string): Promise<void> {
    return updateVehicle(vehicleId, { archived: false });
  }

  /** Archives a vehicle that has rentals, and deletes any other. */
  function removeVehicle(vehicleId: string): Promise<'archived' | 'deleted'> {
    return database.runTransaction(async transaction => {
      if ((await countRentals(transaction, { vehicleId })) > 0) {
        await saveChanges(transaction, vehicleId, { archived: true });
        return 'archived';
      }
      // The zones stay, because a rental made on another device can make the vehicle visible again.
      await deleteRecord(transaction, 'vehicle', vehicleId);
      return 'deleted';
    });
  }

  async function saveNewVehicle(
    transaction: Executor,
    input: VehicleInput,
  ): Promise<string> {
    const id = createUuid();
    await saveRecord(transaction, 'vehicle', {
      ...input,
      id,
      qrToken: createUuid(),
      archived: false,
    });
    return id;
  }

  async function saveChanges(
    transaction: Executor,
    vehicleId: string,
    changes: Partial<Vehicle>,
  ): Promise<void> {
    const vehicle = await getRecord(transaction, 'vehicle', vehicleId);
    await saveRecord(transaction, 'vehicle', { ...vehicle, ...changes });
  }

  return {
    listVehicles,
    getVehicleCount,
    getVehicle,
    findDuplicatePlate,
    resolveQrCode,
    findCurrentRentalId,
    createVehicle,
    duplicateVehicle,
    updateVehicle,
    restoreVehicle,
    removeVehicle,
  };
}
