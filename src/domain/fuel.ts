import type { Vehicle } from './entities/vehicle';
import { FULL_TANK_EIGHTHS } from './limits';

/**
 * Converts the magnitude of `eighths` to litres, rounded to one decimal.
 * Returns null for an electric vehicle or an unknown tank size.
 */
export function convertEighthsToLitres(
  eighths: number,
  vehicle: Pick<Vehicle, 'fuelType' | 'tankLitres'>,
): number | null {
  if (vehicle.fuelType === 'electric' || vehicle.tankLitres === null) {
    return null;
  }
  const litres = (Math.abs(eighths) * vehicle.tankLitres) / FULL_TANK_EIGHTHS;
  return Math.round(litres * 10) / 10;
}
