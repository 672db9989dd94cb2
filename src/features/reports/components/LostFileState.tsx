import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useSheet } from '../../../shared/hooks/useSheet';
import type { PdfBuild } from '../hooks/usePdfBuild';

export function LostFileState({ build }: { build: PdfBuild }) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <EmptyState
        illustration="noResults"
        compact
        title={t('reports.pdf.lost.title')}
        message={t('reports.pdf.lost.message')}
        action={{
          label: t('reports.pdf.lost.action'),
          onPress: openSheet,
        }}
        secondaryAction={{
          label: t('common.retry'),
          onPress: build.startBuild,
        }}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('reports.pdf.lost.confirmTitle')}
        message={t('reports.pdf.lost.confirmMessage')}
        confirmLabel={t('reports.pdf.create')}
        onConfirm={build.buildWithoutLostFiles}
      />
    </>
  );
}
