import { QueryObserver } from '@tanstack/react-query';

import {
  createQueryClient,
  RECORD_QUERY_KEY,
  refreshRecordQueries,
} from '../../src/shared/queryClient';

it('reloads a query whose first load began before the commit', async () => {
  const queryClient = createQueryClient();
  let storedName = 'Van A';
  const observer = new QueryObserver(queryClient, {
    queryKey: [RECORD_QUERY_KEY],
    queryFn: async () => storedName,
  });
  const unsubscribe = observer.subscribe(() => undefined);

  storedName = 'Van B';
  await refreshRecordQueries(queryClient);

  expect(observer.getCurrentResult().data).toBe('Van B');
  unsubscribe();
});
