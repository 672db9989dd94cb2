import { useTranslation } from 'react-i18next';

import {
  MediaUnavailableError,
  RecordNotFoundError,
} from '../../../domain/errors';
import { EmptyState } from '../../../shared/components/EmptyState';
import type { PdfBuild } from '../hooks/usePdfBuild';
import { LostFileState } from './LostFileState';
import { PdfProgress } from './PdfProgress';

/** Replaces the preview while its PDF does not exist. */
export function PdfBuildState({ build }: { build: PdfBuild }) {
  const { t } = useTranslation();

  if (!build.hasStarted) {
    return (
      <EmptyState
        illustration="reports"
        title={t('domain.noPdfYet')}
        message={t('reports.pdf.signedElsewhere')}
        action={{
          label: t('reports.pdf.create'),
          icon: 'file-document-outline',
          onPress: build.startBuild,
        }}
      />
    );
  }
  if (!build.error) {
    return <PdfProgress photoFraction={build.photoFraction} />;
  }
  const failure = classifyFailure(build);
  if (failure === 'lost') {
    return <LostFileState build={build} />;
  }
  return (
    <EmptyState
      illustration={failure === 'failed' ? 'error' : 'offline'}
      compact={build.kind === 'differential'}
      title={t(`reports.pdf.${failure}.title`)}
      message={t(`reports.pdf.${failure}.message`)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: build.startBuild,
      }}
    />
  );
}

function classifyFailure({ error, kind }: PdfBuild) {
  if (error instanceof MediaUnavailableError && error.reason === 'lost') {
    return 'lost';
  }
  if (
    error instanceof MediaUnavailableError ||
    error instanceof RecordNotFoundError
  ) {
    return kind === 'differential' ? 'checkinPending' : 'filesPending';
  }
  return 'failed';
}
