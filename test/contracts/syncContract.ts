import { EventEmitter, once } from 'node:events';

import type { AccountApi } from '../../src/api/accountApi';
import { MAX_PUSH_OP_COUNT } from '../../src/domain/limits';
import {
  buildBranding,
  buildEquipmentItem,
  buildRental,
  buildRenter,
  buildVehicle,
  buildZone,
} from '../factories/records';
import {
  buildAddendum,
  buildDraftReport,
  buildSignedReport,
} from '../factories/reports';
import {
  buildPushOp,
  signInDevice,
  type ContractServer,
} from './contractServer';

function buildRenterOps(opCount: number) {
  return Array.from({ length: opCount }, () =>
    buildPushOp('renter', buildRenter()),
  );
}

/** Resolves after the hint that the server sends on connection. */
async function openSocket(device: AccountApi) {
  const events = new EventEmitter();
  const closeSocket = device.openHintSocket({
    onMessage: () => events.emit('hint'),
    onClose: () => events.emit('close'),
  });
  await once(events, 'hint');
  return { events, closeSocket };
}

export function describeSyncContract(server: ContractServer) {
  describe('push', () => {
    it('returns no record when it stores the payload unchanged', async () => {
      const device = await signInDevice(server);

      expect(await device.pushRecord('renter', buildRenter())).toMatchObject({
        status: 'accepted',
        record: null,
        receivedAt: null,
      });
    });

    it('answers a stale draft with the signed report and its receipt', async () => {
      const device = await signInDevice(server);
      const report = buildSignedReport();
      await device.pushRecord('report', report);
      const updatedAt = '2030-01-01T00:00:00.000Z';

      const result = await device.pushRecord(
        'report',
        buildDraftReport({ id: report.id, updatedAt }),
      );

      expect(result).toMatchObject({
        record: report,
        receivedAt: expect.any(String),
      });
    });

    it('rejects each bad op and accepts the rest of the batch', async () => {
      const device = await signInDevice(server);
      const report = buildSignedReport();
      const fingerprint = '0'.repeat(64);

      const results = await device.pushOps([
        buildPushOp('renter', buildRenter({ fullName: '' })),
        buildPushOp('report', { ...report, fingerprint }),
        buildPushOp('report', report),
        buildPushOp('report', buildSignedReport({ reportId: report.id })),
      ]);

      expect(results).toMatchObject([
        { status: 'rejected', reason: 'invalidRecord' },
        { status: 'rejected', reason: 'fingerprintMismatch' },
        { status: 'accepted' },
        { status: 'rejected', reason: 'signedContentChanged' },
      ]);
    });

    it('changes nothing when it is repeated', async () => {
      const device = await signInDevice(server);
      const ops = [buildPushOp('report', buildSignedReport())];
      const firstResults = await device.pushOps(ops);
      const { nextCursor } = await device.pullPage(null);

      expect(await device.pushOps(ops)).toEqual(firstResults);
      expect((await device.pullPage(nextCursor)).changes).toEqual([]);
    });

    it('refuses more than 25 ops', async () => {
      const device = await signInDevice(server);

      await expect(
        device.pushOps(buildRenterOps(MAX_PUSH_OP_COUNT + 1)),
      ).rejects.toMatchObject({ status: 422 });
    });
  });

  describe('pull', () => {
    it('returns every entity and tombstone unchanged, in push order', async () => {
      const device = await signInDevice(server);
      const report = buildSignedReport({ remarks: 'Éraflure 🚐' });
      const ops = [
        buildPushOp('branding', buildBranding()),
        buildPushOp('vehicle', buildVehicle()),
        buildPushOp('zone', buildZone()),
        buildPushOp('equipmentItem', buildEquipmentItem()),
        buildPushOp('renter', buildRenter({ deleted: true })),
        buildPushOp('rental', buildRental()),
        buildPushOp('report', buildDraftReport()),
        buildPushOp('report', report),
        buildPushOp('addendum', buildAddendum(report)),
      ];
      await device.pushOps(ops);

      const { changes } = await device.pullPage(null);

      expect(changes.map(({ entity, record }) => [entity, record])).toEqual(
        ops.map(({ entity, payload }) => [entity, payload]),
      );
    });

    it('returns 200 records a page', async () => {
      const device = await signInDevice(server);
      for (let batchIndex = 0; batchIndex < 9; batchIndex += 1) {
        await device.pushOps(buildRenterOps(MAX_PUSH_OP_COUNT));
      }

      const firstPage = await device.pullPage(null);
      const lastPage = await device.pullPage(firstPage.nextCursor);

      expect([firstPage, lastPage]).toMatchObject([
        { changes: { length: 200 }, hasMore: true, totalCount: 225 },
        { changes: { length: 25 }, hasMore: false, epoch: firstPage.epoch },
      ]);
    });

    it('continues from the cursor of an empty account', async () => {
      const device = await signInDevice(server);
      const { nextCursor } = await device.pullPage(null);

      await device.pushRecord('renter', buildRenter());

      expect((await device.pullPage(nextCursor)).changes).toHaveLength(1);
    });

    it('returns no record of another account', async () => {
      await (await signInDevice(server)).pushRecord('renter', buildRenter());
      const device = await signInDevice(server);

      expect((await device.pullPage(null)).changes).toEqual([]);
    });
  });

  describe('live updates', () => {
    it('sends a hint after a change', async () => {
      const device = await signInDevice(server);
      const { events, closeSocket } = await openSocket(device);
      const hint = once(events, 'hint').finally(closeSocket);

      await device.pushRecord('renter', buildRenter());

      await expect(hint).resolves.toEqual([]);
    });

    it('closes the socket of a revoked device', async () => {
      const device = await signInDevice(server);
      const { events } = await openSocket(device);
      const closure = once(events, 'close');

      await device.revokeCurrentDevice();

      await expect(closure).resolves.toEqual([]);
    });
  });
}
