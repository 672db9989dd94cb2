import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../shared/components/QueryScreen';
import { AutosaveProvider } from '../../../shared/forms/AutosaveProvider';
import { useReportDetails } from '../../../shared/hooks/useReportDetails';
import { useAddendumDraft } from '../../../shared/report/useAddendumDraft';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AddendumForm } from '../components/AddendumForm';

export function AddendumFormScreen({ route }: ScreenProps<'AddendumForm'>) {
  const { t } = useTranslation();
  const reportQuery = useReportDetails(route.params.reportId);
  const draftQuery = useAddendumDraft(route.params.reportId);
  const title = t('domain.addendum');

  return (
    <QueryScreen query={reportQuery} title={title}>
      {({ document }) => (
        <QueryScreen query={draftQuery} title={title}>
          {draft => (
            <AutosaveProvider>
              <AddendumForm report={document} draft={draft} />
            </AutosaveProvider>
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
