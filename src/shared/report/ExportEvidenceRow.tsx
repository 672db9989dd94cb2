import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../components/ListRow';
import { useServices } from '../contexts';
import { useAction } from '../hooks/useAction';
import { useTheme } from '../theme/ThemeProvider';

/** A `CardList` row that shares the ZIP of a rental that has a signed report. */
export function ExportEvidenceRow({ rentalId }: { rentalId: string }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { evidence } = useServices();
  const { runAction, isRunning } = useAction(() =>
    evidence.shareEvidence(rentalId),
  );

  return (
    <ListRow
      icon="folder-zip-outline"
      title={t('reports.evidence.export')}
      subtitle={
        isRunning
          ? t('reports.evidence.exporting')
          : t('reports.evidence.exportHint')
      }
      chevron={!isRunning}
      control={
        isRunning && (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={color.primary}
          />
        )
      }
      onPress={runAction}
    />
  );
}
