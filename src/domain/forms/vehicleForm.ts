import { z } from 'zod';

import { FUEL_TYPES, LEVEL_KINDS, type Vehicle } from '../entities/vehicle';
import {
  MAX_PLATE_LENGTH,
  MAX_TANK_LITRES,
  MAX_VEHICLE_YEAR,
  MIN_PLATE_LENGTH,
  MIN_VEHICLE_YEAR,
} from '../limits';
import type { VehicleSummary } from '../summaries';
import { normalisePlate, parseLitres } from '../typedInput';
import {
  convertEmptyToNull,
  identifierField,
  nameField,
  optionalKilometresField,
  shortTextField,
} from './formFields';

const plateField = z
  .string()
  .transform(normalisePlate)
  .pipe(
    z
      .string()
      .min(MIN_PLATE_LENGTH, 'validation.plateLength')
      .max(MAX_PLATE_LENGTH, 'validation.plateLength'),
  );

const yearField = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') {
      return null;
    }
    const year = Number(text);
    if (
      !/^\d{4}$/.test(text) ||
      year < MIN_VEHICLE_YEAR ||
      year > MAX_VEHICLE_YEAR
    ) {
      context.addIssue('validation.yearRange');
    }
    return year;
  });

const tankLitresField = z
  .string()
  .trim()
  .transform((text, context) => {
    const litres = parseLitres(text);
    if (text !== '' && (!litres || litres > MAX_TANK_LITRES)) {
      context.addIssue('validation.tankRange');
    }
    return litres;
  });

export const vehicleFormSchema = z.object({
  name: nameField,
  plate: plateField,
  model: shortTextField.transform(convertEmptyToNull),
  year: yearField,
  vin: z
    .string()
    .toUpperCase()
    .pipe(identifierField)
    .transform(convertEmptyToNull),
  fuelType: z.enum(FUEL_TYPES),
  tankLitres: tankLitresField,
  odometerKm: optionalKilometresField.transform(km => km ?? 0),
  levelKinds: z.array(z.enum(LEVEL_KINDS)),
});
export type VehicleFormValues = z.input<typeof vehicleFormSchema>;

export const NEW_VEHICLE_VALUES: VehicleFormValues = {
  name: '',
  plate: '',
  model: '',
  year: '',
  vin: '',
  fuelType: 'diesel',
  tankLitres: '',
  odometerKm: '',
  levelKinds: [],
};

export function toVehicleFormValues({
  vehicle,
  currentOdometerKm,
}: VehicleSummary): VehicleFormValues {
  return {
    ...toDuplicateFormValues(vehicle),
    name: vehicle.name,
    plate: vehicle.plate,
    vin: vehicle.vin ?? '',
    odometerKm: String(currentOdometerKm || ''),
  };
}

/** Copies what identical vans share, and leaves empty what identifies one of them. */
export function toDuplicateFormValues(vehicle: Vehicle): VehicleFormValues {
  return {
    ...NEW_VEHICLE_VALUES,
    model: vehicle.model ?? '',
    year: String(vehicle.year ?? ''),
    fuelType: vehicle.fuelType,
    tankLitres: String(vehicle.tankLitres ?? ''),
    levelKinds: vehicle.levelKinds,
  };
}
