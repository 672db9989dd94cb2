import { buildRental, buildRenter } from '../factories/records';
import { encodeFakeImage } from '../fakes/fakeImageProcessor';
import { ALL_ROWS } from '../scenarios';
import type { TestPhone } from '../testPhone';
import { pickItem, type Action, type StepContext } from './world';

async function pickRentalId({ phone, choice }: StepContext) {
  const summaries = await phone.services.rentals.listRentals({}, ALL_ROWS);
  return pickItem(summaries, choice).rental.id;
}

export function listAllVehicles({ services }: TestPhone) {
  return services.fleet.listVehicles({ searchTerm: '' }, ALL_ROWS);
}

async function pickVehicleId({ phone, choice }: StepContext) {
  return pickItem(await listAllVehicles(phone), choice).vehicle.id;
}

async function pickRenterId({ phone, choice }: StepContext) {
  const summaries = await phone.services.renters.listRenters('', ALL_ROWS);
  return pickItem(summaries, choice).renter.id;
}

async function readLayout(context: StepContext) {
  return context.phone.services.layout.getLayout(await pickVehicleId(context));
}

async function pickZone(context: StepContext) {
  return pickItem(await readLayout(context), context.choice).zone;
}

async function pickEquipmentItemId(context: StepContext) {
  const items = (await readLayout(context)).flatMap(
    zoneLayout => zoneLayout.equipmentItems,
  );
  return pickItem(items, context.choice).id;
}

/** Edits of the records that merge by `updatedAt`. */
export const FLEET_ACTIONS = {
  createRenter: ({ phone }) =>
    phone.services.renters.createRenter(buildRenter()),

  editRenter: async context =>
    context.phone.services.renters.updateRenter(await pickRenterId(context), {
      fullName: `Renter ${context.choice}`,
    }),

  deleteRenter: async context =>
    context.phone.services.renters.deleteRenter(await pickRenterId(context)),

  createRental: async context =>
    context.phone.services.rentals.createRental(
      buildRental({
        vehicleId: await pickVehicleId(context),
        renterId: await pickRenterId(context),
      }),
    ),

  editRental: async context =>
    context.phone.services.rentals.updateRental(await pickRentalId(context), {
      notes: `Note ${context.choice}`,
    }),

  cancelRental: async context =>
    context.phone.services.rentals.cancelRental(await pickRentalId(context)),

  deleteRental: async context =>
    context.phone.services.rentals.deleteRental(await pickRentalId(context)),

  editVehicle: async context =>
    context.phone.services.fleet.updateVehicle(await pickVehicleId(context), {
      odometerKm: 44_000 + context.choice,
    }),

  removeVehicle: async context =>
    context.phone.services.fleet.removeVehicle(await pickVehicleId(context)),

  addZone: async context =>
    context.phone.services.layout.addZone(
      await pickVehicleId(context),
      `Awning ${context.choice}`,
    ),

  renameZone: async context =>
    context.phone.services.layout.renameZone(
      (await pickZone(context)).id,
      `Zone ${context.choice}`,
    ),

  removeZone: async context =>
    context.phone.services.layout.removeZone((await pickZone(context)).id),

  async addEquipmentItem(context) {
    const { id: zoneId, vehicleId } = await pickZone(context);
    await context.phone.services.layout.addEquipmentItems(vehicleId, [
      { zoneId, name: 'Chairs', expectedQty: 2 },
    ]);
  },

  editEquipmentItem: async context =>
    context.phone.services.layout.updateEquipmentItem(
      await pickEquipmentItemId(context),
      { name: `Item ${context.choice}` },
    ),

  removeEquipmentItem: async context =>
    context.phone.services.layout.removeEquipmentItem(
      await pickEquipmentItemId(context),
    ),

  async editBranding({ phone, choice }) {
    const { branding } = phone.services;
    const path = phone.adapters.fileStore.addFile('logo', encodeFakeImage());
    const logo = await branding.importLogo(path);
    await branding.updateBranding({ companyName: `Vans ${choice}`, logo });
  },
} satisfies Record<string, Action>;
