import type { TFunction } from 'i18next';

import type { EquipmentItem, Vehicle } from '../domain/entities/vehicle';
import { joinParts } from '../domain/text';

/** `Ducato · 2024 · Diesel`. */
export function describeModel(
  { model, year, fuelType }: Pick<Vehicle, 'model' | 'year' | 'fuelType'>,
  t: TFunction,
): string {
  return joinParts([
    model,
    year,
    fuelType !== 'other' && t(`domain.fuelType.${fuelType}`),
  ]);
}

/** `Kettle` or `Camping chairs × 2`. */
export function formatItemQuantity({
  name,
  expectedQty,
}: Pick<EquipmentItem, 'name' | 'expectedQty'>): string {
  return expectedQty > 1 ? `${name}\u00a0×\u00a0${expectedQty}` : name;
}
