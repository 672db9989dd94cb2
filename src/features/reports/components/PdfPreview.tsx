import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MediaUnavailableError } from '../../../domain/errors';
import type { PdfSource } from '../../../services/pdf/pdfFileService';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ErrorState } from '../../../shared/components/ErrorState';
import { useAdapters } from '../../../shared/contexts';
import type { Theme } from '../../../shared/theme/theme';
import { useTheme, useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { usePdfFile } from '../hooks/usePdfFile';
import { ScrollableState } from './ScrollableState';

export function PdfPreview({ source }: { source: PdfSource }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { PdfView } = useAdapters();
  const styles = useThemedStyles(createStyles);
  const { path, isDisplayed, error, handleLoad, handleError, reloadFile } =
    usePdfFile(source);

  if (error) {
    return (
      <ScrollableState>
        {error instanceof MediaUnavailableError ? (
          <EmptyState
            compact
            illustration="offline"
            title={t('reports.pdf.notDownloaded.title')}
            message={t(`reports.pdf.notDownloaded.${error.reason}`)}
            secondaryAction={{
              label: t('common.retry'),
              icon: 'refresh',
              onPress: reloadFile,
            }}
          />
        ) : (
          <ErrorState
            title={t('reports.pdf.previewFailed')}
            error={error}
            onRetry={reloadFile}
          />
        )}
      </ScrollableState>
    );
  }
  return (
    <View style={styles.viewer}>
      {path !== null && (
        <PdfView path={path} onLoad={handleLoad} onError={handleError} />
      )}
      {!isDisplayed && (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          size="large"
          color={color.primary}
        />
      )}
    </View>
  );
}

function createStyles({ color }: Theme) {
  return StyleSheet.create({
    viewer: {
      flex: 1,
      justifyContent: 'center',
      backgroundColor: color.surfaceRaised,
    },
  });
}
