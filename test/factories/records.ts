import { randomUUID } from 'node:crypto';

import { BRANDING_ID, type Branding } from '../../src/domain/entities/branding';
import type { Rates, Rental } from '../../src/domain/entities/rental';
import type { Renter } from '../../src/domain/entities/renter';
import type {
  EquipmentItem,
  Vehicle,
  Zone,
} from '../../src/domain/entities/vehicle';

export function buildSyncedFields() {
  return {
    id: randomUUID() as string,
    updatedAt: '2027-06-01T08:00:00.000Z',
    deleted: false as const,
  };
}

export function buildRates(overrides: Partial<Rates> = {}): Rates {
  return {
    includedKmPerDay: null,
    extraKmPriceCents: null,
    fuelLitrePriceCents: null,
    ...overrides,
  };
}

export function buildBranding(overrides: Partial<Branding> = {}): Branding {
  return {
    ...buildSyncedFields(),
    id: BRANDING_ID,
    companyName: 'Alpine Vans',
    logo: null,
    contactText: '12 route du Lac, Annecy',
    termsText: '',
    legalNoticesText: null,
    translations: [],
    currency: 'EUR',
    rates: buildRates(),
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    ...buildSyncedFields(),
    name: 'Horizon 600',
    plate: 'AB-123-CD',
    model: 'Ducato',
    year: 2024,
    vin: null,
    fuelType: 'diesel',
    tankLitres: 80,
    odometerKm: 45_000,
    levelKinds: [],
    qrToken: randomUUID(),
    archived: false,
    ...overrides,
  };
}

export function buildZone(overrides: Partial<Zone> = {}): Zone {
  return {
    ...buildSyncedFields(),
    vehicleId: randomUUID(),
    name: 'Rear',
    region: 'rear',
    order: 0,
    ...overrides,
  };
}

export function buildEquipmentItem(
  overrides: Partial<EquipmentItem> = {},
): EquipmentItem {
  return {
    ...buildSyncedFields(),
    vehicleId: randomUUID(),
    zoneId: randomUUID(),
    name: 'Levelling ramps',
    expectedQty: 2,
    ...overrides,
  };
}

export function buildRenter(overrides: Partial<Renter> = {}): Renter {
  return {
    ...buildSyncedFields(),
    fullName: 'Camille Martin',
    email: 'camille@mail.example',
    phone: null,
    licenceNo: null,
    licenceExpiry: null,
    address: null,
    ...overrides,
  };
}

export function buildRental(overrides: Partial<Rental> = {}): Rental {
  return {
    ...buildSyncedFields(),
    vehicleId: randomUUID(),
    renterId: randomUUID(),
    startAt: '2027-06-05T08:00:00.000Z',
    endAt: '2027-06-10T08:00:00.000Z',
    depositCents: 150_000,
    currency: 'EUR',
    status: 'planned',
    notes: null,
    language: 'en',
    rates: null,
    ...overrides,
  };
}
