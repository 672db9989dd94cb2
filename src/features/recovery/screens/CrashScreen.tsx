import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';

/** Resetting the boundary mounts a new navigator, which starts at its first screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  return (
    <Screen
      footer={
        <Button
          icon="home-variant"
          label={t('recovery.crash.action')}
          onPress={resetErrorBoundary}
        />
      }
    >
      <EmptyState
        illustration="error"
        title={t('common.errorTitle')}
        message={t('recovery.crash.message')}
      />
    </Screen>
  );
}
