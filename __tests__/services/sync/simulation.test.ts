import { runSimulation } from '../../../test/simulation/runSimulation';

it('loses nothing and converges in random histories of three phones', async () => {
  const totals = await runSimulation({ numRuns: 8, seed: 1 });

  expect(totals.signedRecordCount).toBeGreaterThan(0);
  expect(totals).toMatchObject({
    lostSignedRecordCount: 0,
    lostPhotoCount: 0,
    divergedReplicaCount: 0,
  });
});
