import assert from 'node:assert/strict';

import fc from 'fast-check';

import { createRecordWriter } from '../../src/services/recordWriter';
import { buildVehicle, buildZone } from '../factories/records';
import { runPhoneTransaction } from '../replicas';
import { endFaults } from './environmentActions';
import { FLEET_ACTIONS } from './fleetActions';
import { countViolations } from './invariants';
import { runStep, signInIfSignedOut, stepArbitrary, type Step } from './steps';
import { createWorld, type World } from './world';

const MAX_STEP_COUNT = 40;
/** A PDF can wait for another phone's photo, and its record then has to reach every phone. */
const FINAL_SYNC_ROUND_COUNT = 3;

type Totals = Record<string, number>;

/** Resolves to the totals of all runs. Rejects with the shortest failing steps that it finds. */
export async function runSimulation(
  parameters: fc.Parameters<[Step[]]>,
  onRunPassed?: (totals: Totals) => void,
) {
  const totals: Totals = {};
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: MAX_STEP_COUNT,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { workload, violations } = await runSteps(steps);
      assert.ok(
        Object.values(violations).every(count => count === 0),
        `violations must be 0, received ${JSON.stringify(violations)}`,
      );
      for (const [name, count] of Object.entries({
        ...workload,
        ...violations,
      })) {
        totals[name] = (totals[name] ?? 0) + count;
      }
      onRunPassed?.(totals);
    }),
    { unbiased: true, ...parameters },
  );
  return totals;
}

async function runSteps(steps: Step[]) {
  const world = createWorld();
  try {
    await setUpAccount(world);
    for (const step of steps) {
      await runStep(world, step);
    }
    await syncAllPhones(world);
    return {
      workload: {
        runCount: 1,
        stepCount: steps.length,
        killCount: steps.filter(step => step.ending === 'kill').length,
        signedRecordCount: world.signedRecords.length,
        photoCount: world.photos.size,
      },
      violations: await countViolations(world),
    };
  } finally {
    endFaults(world);
    await Promise.all(world.phones.map(phone => phone.dispose()));
  }
}

/** Few records, so that phones often change the same one. */
async function setUpAccount(world: World) {
  const phone = world.phones[0]!;
  await phone.signIn();
  await runPhoneTransaction(phone, async transaction => {
    const { saveRecord } = createRecordWriter(phone);
    const vehicle = buildVehicle();
    await saveRecord(transaction, 'vehicle', vehicle);
    await saveRecord(transaction, 'zone', buildZone({ vehicleId: vehicle.id }));
  });
  const { addEquipmentItem, createRenter, createRental } = FLEET_ACTIONS;
  for (const action of [
    addEquipmentItem,
    createRenter,
    createRental,
    createRental,
  ]) {
    await action({ world, phone, choice: 0 });
  }
  await phone.syncNow();
  for (const otherPhone of world.phones.slice(1)) {
    await otherPhone.signIn();
  }
  world.backup = world.server.createBackup();
}

async function syncAllPhones(world: World) {
  endFaults(world);
  for (const phone of world.phones) {
    await phone.setConnected(true);
    await signInIfSignedOut(phone);
  }
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round += 1) {
    for (const phone of world.phones) {
      await phone.syncNow();
    }
  }
}
