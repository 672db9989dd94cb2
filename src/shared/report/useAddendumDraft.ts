import type { UseQueryResult } from '@tanstack/react-query';

import type { AddendumDraft } from '../../domain/entities/addendum';
import { useServices } from '../contexts';
import { useLiveQuery } from '../hooks/useLiveQuery';

export function useAddendumDraft(
  reportId: string,
): UseQueryResult<AddendumDraft> {
  const { addenda } = useServices();
  return useLiveQuery(['addendumDraft', reportId], () =>
    addenda.getDraft(reportId),
  );
}
