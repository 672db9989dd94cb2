import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../components/Pill';
import { useSyncStatus } from '../contexts';
import { HasUnsavedEditsContext } from './AutosaveProvider';

export function SaveStatusPill() {
  const { t } = useTranslation();
  const hasUnsavedEdits = useContext(HasUnsavedEditsContext);
  const isOffline = useSyncStatus(status => status.isOffline);

  if (hasUnsavedEdits) {
    return (
      <Pill
        tone="danger"
        icon="alert-circle"
        label={t('common.autosave.failed')}
      />
    );
  }
  return isOffline ? (
    <Pill icon="cloud-off-outline" label={t('common.autosave.offline')} />
  ) : (
    <Pill icon="check" label={t('common.autosave.saved')} />
  );
}
