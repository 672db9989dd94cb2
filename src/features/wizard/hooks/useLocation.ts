import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { refreshRecordQueries } from '../../../shared/queryClient';
import { useDraft } from './useDraft';
import { useWizard } from './useWizard';

interface DraftLocation {
  status: 'recorded' | 'locating' | 'missing';
  hasRetried: boolean;
  retryLocation: () => void;
}

export function useLocation(): DraftLocation {
  const { drafts } = useServices();
  const { reportId } = useWizard();
  const queryClient = useQueryClient();
  const isRecorded = useDraft(({ document }) => document.lat !== null);
  const [isFirstRequestOver, setIsFirstRequestOver] = useState(false);
  const [hasRetried, setHasRetried] = useState(false);

  useEffect(() => {
    drafts.waitForLocation(reportId).then(() => setIsFirstRequestOver(true));
  }, [drafts, reportId]);

  const retry = useAction(async () => {
    await drafts.recordLocation(reportId);
    await refreshRecordQueries(queryClient);
    setHasRetried(true);
  });
  const unrecordedStatus =
    isFirstRequestOver && !retry.isRunning ? 'missing' : 'locating';

  return {
    status: isRecorded ? 'recorded' : unrecordedStatus,
    hasRetried,
    retryLocation: retry.runAction,
  };
}
