import { useMemo } from 'react';

import { useServices, useSyncStatus } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useToday } from '../../../shared/hooks/useToday';
import { buildAgendaItems } from '../agendaItems';

export function useAgenda() {
  const { agenda } = useServices();
  const today = useToday();
  const isFirstSync = useSyncStatus(status => status.firstSync !== null);
  // With `isFirstSync` in the key, an agenda read before the last page never shows as a new account's.
  const query = useLiveQuery(['agenda', today, isFirstSync], agenda.getAgenda);
  const { data } = query;
  const items = useMemo(
    () => (data ? buildAgendaItems(data, isFirstSync) : []),
    [data, isFirstSync],
  );

  return {
    today,
    query,
    items,
    canScan: data !== undefined && data.nextSetupStep !== 'addVehicle',
  };
}
