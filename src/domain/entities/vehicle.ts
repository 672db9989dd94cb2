import { z } from 'zod';

import {
  MAX_IDENTIFIER_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_TANK_LITRES,
  MAX_VEHICLE_YEAR,
  MIN_PLATE_LENGTH,
  MIN_VEHICLE_YEAR,
} from '../limits';
import {
  idSchema,
  nameSchema,
  odometerKmSchema,
  quantitySchema,
  syncedRecordSchema,
} from './fields';

export const FUEL_TYPES = ['diesel', 'petrol', 'electric', 'other'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

/** The regions of the zone map, in the order of a new vehicle's default zones. */
export const ZONE_REGIONS = [
  'front',
  'leftSide',
  'rightSide',
  'rear',
  'roof',
  'interiorCab',
  'livingArea',
  'tyres',
] as const;
export type ZoneRegion = (typeof ZONE_REGIONS)[number];

export const LEVEL_KINDS = [
  'freshWater',
  'wasteWater',
  'toilet',
  'gas',
  'adBlue',
  'insideCleanliness',
  'outsideCleanliness',
] as const;
export type LevelKind = (typeof LEVEL_KINDS)[number];

export const vehicleSchema = syncedRecordSchema.extend({
  name: nameSchema,
  plate: z.string().min(MIN_PLATE_LENGTH).max(MAX_PLATE_LENGTH),
  model: nameSchema.nullable(),
  year: z.int().min(MIN_VEHICLE_YEAR).max(MAX_VEHICLE_YEAR).nullable(),
  vin: z.string().max(MAX_IDENTIFIER_LENGTH).nullable(),
  fuelType: z.enum(FUEL_TYPES),
  tankLitres: z.number().positive().max(MAX_TANK_LITRES).nullable(),
  /** The typed reading. The current reading also considers signed reports. */
  odometerKm: odometerKmSchema,
  levelKinds: z.array(z.enum(LEVEL_KINDS)).max(LEVEL_KINDS.length),
  qrToken: idSchema,
  archived: z.boolean(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const zoneSchema = syncedRecordSchema.extend({
  vehicleId: idSchema,
  name: nameSchema,
  /** Null for a zone that the user added. */
  region: z.enum(ZONE_REGIONS).nullable(),
  order: z.int32().min(0),
});
export type Zone = z.infer<typeof zoneSchema>;

export const equipmentItemSchema = syncedRecordSchema.extend({
  vehicleId: idSchema,
  zoneId: idSchema,
  name: nameSchema,
  expectedQty: quantitySchema.min(1),
});
export type EquipmentItem = z.infer<typeof equipmentItemSchema>;
