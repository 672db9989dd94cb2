import { useTranslation } from 'react-i18next';

import type { ReportDetails } from '../../../services/reports/reportService';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useSheet } from '../../../shared/hooks/useSheet';
import { ReportContent } from '../../../shared/report/ReportContent';
import { useDraftActions } from '../hooks/useDraftActions';
import { ReportHeader } from './ReportHeader';

/** Another phone's draft. This phone's own drafts open in the wizard. */
export function DraftReportView({ details }: { details: ReportDetails }) {
  const { t } = useTranslation();
  const { report, document } = details;
  const { continueDraft, deleteDraft } = useDraftActions(report.id);
  const { openSheet, sheetProps } = useSheet();
  const header = <ReportHeader details={details} />;

  if (report.deleted) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="noResults"
          title={t('reports.draft.goneTitle')}
          message={t('reports.draft.goneMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      layout="fixed"
      header={header}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            tone="danger"
            label={t('common.delete')}
            onPress={openSheet}
          />
          <Button label={t('reports.draft.continue')} onPress={continueDraft} />
        </ButtonRow>
      }
    >
      <ReportContent
        document={document}
        banners={
          <Banner
            icon="cellphone"
            title={t('reports.draft.title')}
            message={t('reports.draft.message')}
          />
        }
      />
      <ConfirmSheet
        {...sheetProps}
        destructive
        title={t('reports.draft.deleteTitle', {
          vehicle: document.vehicle.name,
        })}
        message={t('reports.draft.deleteMessage')}
        confirmLabel={t('reports.draft.delete')}
        onConfirm={deleteDraft}
      />
    </Screen>
  );
}
