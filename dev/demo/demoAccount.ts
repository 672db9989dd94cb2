import moment from 'moment';

import type { Seeder } from '../seed/seeder';
import { seedDemoBranding } from './demoBranding';

/** A new account for each load, so that its handovers are always today's. */
export function createDemoEmail(): string {
  return `demo.${crypto.randomUUID().slice(0, 6)}@alpine-vans.example`;
}

export async function seedDemoAccount(seeder: Seeder): Promise<void> {
  const today = moment((await seeder.services.agenda.getAgenda()).date);
  const getTime: GetTime = (dayOffset, time) =>
    today
      .clone()
      .add(dayOffset, 'days')
      .add(moment.duration(time))
      .toISOString();

  seeder.setTime(getTime(-10, '08:00'));
  await seedDemoBranding(seeder);
  await seedClosedRental(seeder, getTime);
  await seedRentalDueBack(seeder, getTime);
  await seedPickUps(seeder, getTime);
}

/** Returns the timestamp of the local `time`, `dayOffset` days from today. */
type GetTime = (dayOffset: number, time: string) => string;

async function seedClosedRental(
  seeder: Seeder,
  getTime: GetTime,
): Promise<void> {
  const vehicleId = await seeder.addVehicle();
  const period = { startAt: getTime(-6, '10:00'), endAt: getTime(-1, '09:30') };
  const rentalId = await seeder.addRental({ vehicleId, ...period });

  seeder.setTime(period.startAt);
  const id = await seeder.addReport(rentalId, 'checkin', {
    damageNotes: { leftSide: 'Scuff above the sill.' },
  });
  await seeder.services.sharing.markAsSent({ kind: 'report', id });

  seeder.setTime(period.endAt);
  await seeder.addReport(rentalId, 'checkout', {
    damageNotes: { rear: 'Scratch on the right door, about 12 cm.' },
    equipmentQuantities: { 'Levelling ramps': 1 },
  });
  await seeder.addRental({
    vehicleId,
    renterId: await addRenter(seeder, 'Lucía Ortega', 'lucia'),
    startAt: getTime(0, '15:30'),
  });
}

async function seedRentalDueBack(
  seeder: Seeder,
  getTime: GetTime,
): Promise<void> {
  const odometerKm = 18_240;
  const period = { startAt: getTime(-3, '14:00'), endAt: getTime(0, '11:00') };
  const rentalId = await seeder.addRental({
    vehicleId: await seeder.addVehicle({
      name: 'Coastline',
      plate: 'GH-482-KL',
      model: 'Ford Transit',
      odometerKm,
    }),
    renterId: await addRenter(seeder, 'Jonas Weber', 'jonas'),
    ...period,
  });

  seeder.setTime(period.startAt);
  const id = await seeder.addReport(rentalId, 'checkin', { odometerKm });
  await seeder.services.sharing.markAsSent({ kind: 'report', id });
}

async function seedPickUps(seeder: Seeder, getTime: GetTime): Promise<void> {
  await seeder.addRental({
    vehicleId: await seeder.addVehicle({
      name: 'Summit XL',
      plate: 'FT-907-PN',
      model: 'Mercedes Sprinter',
      odometerKm: 72_910,
      levelKinds: ['freshWater', 'wasteWater', 'gas', 'insideCleanliness'],
    }),
    renterId: await addRenter(seeder, 'Aiko Sato', 'aiko'),
    startAt: getTime(0, '17:00'),
  });

  const odometerKm = 31_480;
  const rentalId = await seeder.addRental({
    vehicleId: await seeder.addVehicle({
      name: 'Nomad 540',
      plate: 'DK-215-RS',
      model: 'Citroën Jumper',
      odometerKm,
    }),
    renterId: await addRenter(seeder, 'Noah Peeters', 'noah'),
    startAt: getTime(0, '13:00'),
  });
  seeder.setTime(getTime(-1, '18:00'));
  await seeder.addDraft(rentalId, 'checkin', {
    odometerKm,
    inspectedZoneCount: 5,
  });
}

function addRenter(
  seeder: Seeder,
  fullName: string,
  mailbox: string,
): Promise<string> {
  return seeder.addRenter({
    fullName,
    email: `${mailbox}@mail.example`,
    licenceNo: null,
    licenceExpiry: null,
    address: null,
  });
}
