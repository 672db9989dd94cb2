import {
  startDisposableBackend,
  type DisposableBackend,
} from '../../dev/server/disposableBackend';
import { describeAccountContract } from '../../test/contracts/accountContract';
import type { ContractServer } from '../../test/contracts/contractServer';
import { describeFileContract } from '../../test/contracts/fileContract';
import { createNodeTransport } from '../../test/contracts/nodeTransport';
import { describeSyncContract } from '../../test/contracts/syncContract';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { TestPhone } from '../../test/testPhone';

function describeContract(server: ContractServer) {
  describeAccountContract(server);
  describeSyncContract(server);
  describeFileContract(server);
}

describe('the in-memory server', () => {
  const { adapters, server } = new TestPhone();

  describeContract({
    adapters,
    async receiveCode(_email, requestCode) {
      await requestCode();
      return server.getLastMailedCode();
    },
  });
});

describe('the FastAPI server', () => {
  const adapters = createFakeAdapters((_networkMonitor, fileStore) =>
    createNodeTransport(fileStore),
  );
  let backend: DisposableBackend;

  beforeAll(async () => {
    backend = await startDisposableBackend({
      databaseNamePrefix: 'vanproof_contract',
    });
    adapters.configuration.apiUrl = backend.apiUrl;
  });
  afterAll(() => backend.stop());

  describeContract({
    adapters,
    receiveCode: (email, requestCode) =>
      backend.receiveCode(email, requestCode),
  });
});
