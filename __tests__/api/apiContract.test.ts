import {
  startDisposableBackend,
  type DisposableBackend,
} from '../../dev/server/disposableBackend';
import { describeAccountContract } from '../../test/contracts/accountContract';
import {
  connectToInMemoryServer,
  type ContractServer,
} from '../../test/contracts/contractServer';
import { describeFileContract } from '../../test/contracts/fileContract';
import { createNodeTransport } from '../../test/contracts/nodeTransport';
import { describeSyncContract } from '../../test/contracts/syncContract';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { InMemoryServer } from '../../test/fakes/server/inMemoryServer';

function describeContract(server: ContractServer) {
  describeAccountContract(server);
  describeSyncContract(server);
  describeFileContract(server);
}

describe('the in-memory server', () => {
  describeContract(connectToInMemoryServer(new InMemoryServer()));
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
