import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { EmptyState } from '../../../shared/components/EmptyState';
import type { PdfBuild } from '../hooks/usePdfBuild';

export function LostFileState({ build }: { build: PdfBuild }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <EmptyState
        illustration="noResults"
        compact
        title={t('reports.pdf.lost.title')}
        message={t('reports.pdf.lost.message')}
        action={{
          label: t('reports.pdf.lost.action'),
          onPress: () => setIsConfirming(true),
        }}
        secondaryAction={{
          label: t('common.retry'),
          onPress: build.startBuild,
        }}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('reports.pdf.lost.confirmTitle')}
        message={t('reports.pdf.lost.confirmMessage')}
        confirmLabel={t('reports.pdf.create')}
        onConfirm={build.buildWithoutLostFiles}
      />
    </>
  );
}
