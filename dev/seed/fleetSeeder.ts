import moment from 'moment';

import type { Language } from '../../src/domain/entities/fields';
import type { ZoneRegion } from '../../src/domain/entities/vehicle';
import type { Clock } from '../../src/interfaces/Clock';
import type { Services } from '../../src/services/createServices';
import type { VehicleInput } from '../../src/services/fleet/fleetService';
import type { RentalInput } from '../../src/services/rentalService';
import type { RenterInput } from '../../src/services/renterService';

interface VehicleOptions extends Partial<VehicleInput> {
  /** For each zone, the expected quantity of each item by name. */
  equipment?: Partial<Record<ZoneRegion, Record<string, number>>>;
}

const RENTAL_DAY_COUNT = 7;

const DEFAULT_EQUIPMENT: VehicleOptions['equipment'] = {
  rear: { 'Levelling ramps': 2, 'Bike rack': 1 },
  interiorCab: { 'Warning triangle': 1 },
  livingArea: { 'Camping chairs': 2, Kettle: 1 },
};

/** Each function fills in what its caller omits, and resolves to the new record's id. */
export function createFleetSeeder(
  services: Services,
  clock: Clock,
  language: Language,
) {
  async function addVehicle({
    equipment = DEFAULT_EQUIPMENT,
    ...input
  }: VehicleOptions = {}): Promise<string> {
    const vehicleId = await services.fleet.createVehicle(
      {
        name: 'Horizon 600',
        plate: 'AB-123-CD',
        model: 'Fiat Ducato',
        year: 2023,
        vin: null,
        fuelType: 'diesel',
        tankLitres: 80,
        odometerKm: 45_000,
        levelKinds: [],
        ...input,
      },
      language,
    );
    const layout = await services.layout.getLayout(vehicleId);
    const items = layout.flatMap(({ zone }) =>
      Object.entries((zone.region && equipment?.[zone.region]) ?? {}).map(
        ([name, expectedQty]) => ({ zoneId: zone.id, name, expectedQty }),
      ),
    );
    await services.layout.addEquipmentItems(vehicleId, items);
    return vehicleId;
  }

  function addRenter(input: Partial<RenterInput> = {}): Promise<string> {
    return services.renters.createRenter({
      fullName: 'Camille Martin',
      email: 'camille.martin@example.com',
      phone: '+33 6 39 98 12 34',
      licenceNo: '15AF48203',
      licenceExpiry: '2036-03-14',
      address: '8 rue des Lilas, 69003 Lyon',
      ...input,
    });
  }

  /** Adds a vehicle and a renter too, unless `input` names them. */
  async function addRental(input: Partial<RentalInput> = {}): Promise<string> {
    const start = moment(input.startAt ?? clock.getTimeMs());
    const end = moment(
      input.endAt ?? start.clone().add(RENTAL_DAY_COUNT, 'days'),
    );
    return services.rentals.createRental({
      depositCents: 150_000,
      currency: 'EUR',
      notes: null,
      language,
      rates: null,
      ...input,
      vehicleId: input.vehicleId ?? (await addVehicle()),
      renterId: input.renterId ?? (await addRenter()),
      startAt: start.toISOString(),
      endAt: end.toISOString(),
    });
  }

  return { addVehicle, addRenter, addRental };
}
