import type { ReportDocument } from '../../../domain/entities/report';
import type { DraftFieldChanges } from '../../../services/reports/inspectionService';
import { useServices } from '../../../shared/contexts';
import { useAutosavedValue } from '../../../shared/forms/useAutosavedValue';
import { useDraft } from './useDraft';
import { useWizard } from './useWizard';

/** One field of the open draft, as state that saves each change. */
export function useDraftField<Name extends keyof DraftFieldChanges>(
  name: Name,
): [ReportDocument[Name], (value: ReportDocument[Name]) => void] {
  const { inspection } = useServices();
  const { reportId } = useWizard();
  const storedValue = useDraft(({ document }) => document[name]);

  return useAutosavedValue(storedValue, value =>
    inspection.updateFields(reportId, { [name]: value }),
  );
}
