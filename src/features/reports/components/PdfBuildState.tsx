import { useTranslation } from 'react-i18next';

import {
  MediaUnavailableError,
  RecordNotFoundError,
} from '../../../domain/errors';
import type { ButtonAction } from '../../../shared/components/Button';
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
  const retryAction: ButtonAction = {
    label: t('common.retry'),
    icon: 'refresh',
    onPress: build.startBuild,
  };
  // The report itself is ready, so the footer's Send is the main action.
  const isDifferential = build.kind === 'differential';
  return (
    <EmptyState
      illustration={failure === 'failed' ? 'error' : 'offline'}
      compact={isDifferential}
      title={t(`reports.pdf.${failure}.title`)}
      message={t(`reports.pdf.${failure}.message`)}
      action={isDifferential ? undefined : retryAction}
      secondaryAction={isDifferential ? retryAction : undefined}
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
