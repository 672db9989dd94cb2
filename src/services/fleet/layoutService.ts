import { getRecord } from '../../database/repositories/recordRepository';
import {
  listEquipmentItems,
  listZones,
  readVehicleLayout,
} from '../../database/repositories/vehicleRepository';
import type { EquipmentItem } from '../../domain/entities/vehicle';
import { assertRule } from '../../domain/errors';
import { MAX_EQUIPMENT_COUNT, MAX_ZONE_COUNT } from '../../domain/limits';
import type { ZoneLayout } from '../../domain/vehicleLayout';
import { createRecordWriter } from '../recordWriter';
import type { ServiceContext } from '../serviceContext';

type EquipmentInput = Pick<EquipmentItem, 'zoneId' | 'name' | 'expectedQty'>;

/** A vehicle's zones and equipment. */
export function createLayoutService(context: ServiceContext) {
  const { database } = context;
  const { createUuid } = context.adapters.random;
  const { saveRecord, deleteRecord } = createRecordWriter(context);

  function getLayout(vehicleId: string): Promise<ZoneLayout[]> {
    return database.runQuery(executor =>
      readVehicleLayout(executor, vehicleId),
    );
  }

  function addZone(vehicleId: string, name: string): Promise<string> {
    return database.runTransaction(async transaction => {
      const zones = await listZones(transaction, vehicleId);
      assertRule(
        zones.length < MAX_ZONE_COUNT,
        'zoneLimitReached',
        `vehicle ${vehicleId} already has ${zones.length} zones`,
      );
      const id = createUuid();
      const order = (zones.at(-1)?.order ?? -1) + 1;
      await saveRecord(transaction, 'zone', {
        id,
        vehicleId,
        name,
        region: null,
        order,
      });
      return id;
    });
  }

  function renameZone(zoneId: string, name: string): Promise<void> {
    return database.runTransaction(async transaction => {
      const zone = await getRecord(transaction, 'zone', zoneId);
      await saveRecord(transaction, 'zone', { ...zone, name });
    });
  }

  function moveZone(zoneId: string, targetIndex: number): Promise<void> {
    return database.runTransaction(async transaction => {
      const movedZone = await getRecord(transaction, 'zone', zoneId);
      const zones = (await listZones(transaction, movedZone.vehicleId)).filter(
        zone => zone.id !== zoneId,
      );
      zones.splice(Math.max(0, targetIndex), 0, movedZone);
      for (const [order, zone] of zones.entries()) {
        if (zone.order !== order) {
          await saveRecord(transaction, 'zone', { ...zone, order });
        }
      }
    });
  }

  /** Also removes the zone's equipment. */
  function removeZone(zoneId: string): Promise<void> {
    return database.runTransaction(async transaction => {
      const { vehicleId } = await getRecord(transaction, 'zone', zoneId);
      const layout = await readVehicleLayout(transaction, vehicleId);
      assertRule(
        layout.length > 1,
        'lastZone',
        `zone ${zoneId} is the vehicle's only zone`,
      );
      const equipmentItems =
        layout.find(({ zone }) => zone.id === zoneId)?.equipmentItems ?? [];
      for (const item of equipmentItems) {
        await deleteRecord(transaction, 'equipmentItem', item.id);
      }
      await deleteRecord(transaction, 'zone', zoneId);
    });
  }

  function addEquipmentItems(
    vehicleId: string,
    inputs: EquipmentInput[],
  ): Promise<void> {
    return database.runTransaction(async transaction => {
      const itemCount =
        (await listEquipmentItems(transaction, vehicleId)).length +
        inputs.length;
      assertRule(
        itemCount <= MAX_EQUIPMENT_COUNT,
        'equipmentLimitReached',
        `item count must be at most ${MAX_EQUIPMENT_COUNT}, received ${itemCount}`,
      );
      for (const input of inputs) {
        await saveRecord(transaction, 'equipmentItem', {
          ...input,
          id: createUuid(),
          vehicleId,
        });
      }
    });
  }

  function updateEquipmentItem(
    itemId: string,
    changes: Partial<EquipmentInput>,
  ): Promise<void> {
    return database.runTransaction(async transaction => {
      const item = await getRecord(transaction, 'equipmentItem', itemId);
      await saveRecord(transaction, 'equipmentItem', { ...item, ...changes });
    });
  }

  function removeEquipmentItem(itemId: string): Promise<void> {
    return database.runTransaction(transaction =>
      deleteRecord(transaction, 'equipmentItem', itemId),
    );
  }

  return {
    getLayout,
    addZone,
    renameZone,
    moveZone,
    removeZone,
    addEquipmentItems,
    updateEquipmentItem,
    removeEquipmentItem,
  };
}
