import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

interface ProgressSegmentsProps {
  stepCount: number;
  currentIndex: number;
  completedIndexes: readonly number[];
}

export function ProgressSegments({
  stepCount,
  currentIndex,
  completedIndexes,
}: ProgressSegmentsProps) {
  const { t } = useTranslation();
  const { color } = useTheme();

  function getSegmentColor(index: number): string {
    if (index === currentIndex) {
      return color.primary;
    }
    return completedIndexes.includes(index) ? color.success : color.outline;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.stepOf', { step: currentIndex + 1, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentIndex + 1}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: getSegmentColor(index) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: 3 },
});
