import { z } from 'zod';

import { runSimulation } from './runSimulation';

const { RUN_COUNT, SEED } = z
  .object({
    RUN_COUNT: z.coerce.number().int().positive().default(100),
    SEED: z.coerce
      .number()
      .int()
      .default(Date.now() % 2 ** 31),
  })
  .parse(process.env);

function printProgress({ runCount = 0 }) {
  if (runCount % 50 === 0) {
    console.log(`${runCount} runs passed`);
  }
}

// A run that waits for ever empties the event loop, and must not exit as a success.
process.exitCode = 1;
console.log(`Simulating three phones with RUN_COUNT=${RUN_COUNT} SEED=${SEED}`);

runSimulation({ numRuns: RUN_COUNT, seed: SEED }, printProgress).then(
  totals => {
    console.table(totals);
    process.exitCode = 0;
  },
  console.error,
);
