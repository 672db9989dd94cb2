import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_ODOMETER_KM } from '../limits';
import {
  amountCentsSchema,
  idSchema,
  nameSchema,
  noteSchema,
  quantitySchema,
  timestampSchema,
} from './fields';
import { photoSchema } from './photo';
import { unitPriceCentsSchema } from './rental';
import { LEVEL_KINDS, ZONE_REGIONS, type LevelKind } from './vehicle';

/** Damage that an earlier report or addendum recorded in the same zone. */
const knownDamageSchema = z.object({
  note: noteSchema,
  photo: photoSchema.nullable(),
  firstSeenAt: timestampSchema,
});
export type KnownDamage = z.infer<typeof knownDamageSchema>;

export const zoneConditionSchema = z.enum(['ok', 'damaged']);

export const zoneEntrySchema = z.object({
  id: idSchema,
  zoneId: idSchema,
  zoneNameSnapshot: nameSchema,
  region: z.enum(ZONE_REGIONS).nullable(),
  /** Null until the user chooses. */
  condition: zoneConditionSchema.nullable(),
  /** True when the zone has damage beyond `knownDamage`. */
  hasNewDamage: z.boolean(),
  note: noteSchema,
  knownDamage: knownDamageSchema.nullable(),
});
export type ZoneEntry = z.infer<typeof zoneEntrySchema>;

export const EQUIPMENT_STATES = ['present', 'missing', 'damaged'] as const;
export type EquipmentState = (typeof EQUIPMENT_STATES)[number];

const equipmentCountSchema = z.object({
  state: z.enum(EQUIPMENT_STATES),
  /** The number of units in the vehicle. */
  qty: quantitySchema,
});
export type EquipmentCount = z.infer<typeof equipmentCountSchema>;

export const equipmentEntrySchema = equipmentCountSchema.extend({
  id: idSchema,
  equipmentId: idSchema,
  zoneId: idSchema,
  nameSnapshot: nameSchema,
  expectedQty: quantitySchema.min(1),
  /** The count in the report that this one started from. */
  previous: equipmentCountSchema.nullable(),
});
export type EquipmentEntry = z.infer<typeof equipmentEntrySchema>;

export const FILL_LEVELS = [
  'empty',
  'quarter',
  'half',
  'threeQuarters',
  'full',
] as const;
export const CLEANLINESS_LEVELS = ['clean', 'fair', 'dirty'] as const;

const levelValueSchema = z.enum([...FILL_LEVELS, ...CLEANLINESS_LEVELS]);
export type LevelValue = z.infer<typeof levelValueSchema>;

export function listLevelValues(kind: LevelKind): readonly LevelValue[] {
  return kind === 'insideCleanliness' || kind === 'outsideCleanliness'
    ? CLEANLINESS_LEVELS
    : FILL_LEVELS;
}

export const levelEntrySchema = z.object({
  kind: z.enum(LEVEL_KINDS),
  /** Null when not recorded. */
  value: levelValueSchema.nullable(),
});
export type LevelEntry = z.infer<typeof levelEntrySchema>;

export const PROPOSED_CHARGE_KINDS = ['distance', 'fuel'] as const;
export type ProposedChargeKind = (typeof PROPOSED_CHARGE_KINDS)[number];

export const MANUAL_CHARGE_KINDS = [
  'damage',
  'equipment',
  'cleaning',
  'other',
] as const;

export const chargeSchema = z.object({
  /** The kind for a distance or fuel line, otherwise a UUID. */
  id: z.string().min(1).max(36),
  kind: z.enum([...PROPOSED_CHARGE_KINDS, ...MANUAL_CHARGE_KINDS]),
  description: z.string().max(MAX_NAME_LENGTH),
  /** Kilometres or litres. Set with `unitPriceCents` while the amount is their product. */
  quantity: z.number().min(0).max(MAX_ODOMETER_KM).nullable(),
  unitPriceCents: unitPriceCentsSchema.nullable(),
  /** Null means "estimate to follow". */
  amountCents: amountCentsSchema.nullable(),
});
export type Charge = z.infer<typeof chargeSchema>;
