import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

/** The rest of the bar stands for rendering, which reports no progress. */
const PHOTO_SHARE_OF_BAR = 0.85;

export function PdfProgress({ photoFraction }: { photoFraction: number }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <EmptyState
      illustration="reports"
      title={t('reports.pdf.creating')}
      message={
        photoFraction < 1
          ? t('reports.pdf.addingPhotos')
          : t('reports.pdf.layingOutPages')
      }
    >
      <View style={styles.progress}>
        <ProgressBar
          accessibilityLabel={t('reports.pdf.creating')}
          fraction={photoFraction * PHOTO_SHARE_OF_BAR}
        />
        <Notice
          tone="success"
          icon="lock"
          message={t('reports.pdf.signedAndSaved')}
        />
      </View>
    </EmptyState>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    progress: { alignItems: 'center', gap: spacing.xl, marginTop: spacing.sm },
  });
}
