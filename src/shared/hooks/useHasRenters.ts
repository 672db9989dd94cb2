import { useServices } from '../contexts';
import { useLiveQuery } from './useLiveQuery';

/** Undefined while it loads. */
export function useHasRenters(): boolean | undefined {
  const { renters } = useServices();

  return useLiveQuery(['hasRenters'], async () => {
    const summaries = await renters.listRenters('', { offset: 0, limit: 1 });
    return summaries.length > 0;
  }).data;
}
