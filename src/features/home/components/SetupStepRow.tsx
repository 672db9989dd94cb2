import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SetupStep } from '../../../services/agendaService';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { getTint, type Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

const MARKER_SIZE = 32;

interface SetupStepRowProps {
  step: SetupStep;
  stepIndex: number;
  nextStepIndex: number;
}

export function SetupStepRow({
  step,
  stepIndex,
  nextStepIndex,
}: SetupStepRowProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isDone = stepIndex < nextStepIndex;
  const isNext = stepIndex === nextStepIndex;

  return (
    <View accessible style={styles.row}>
      <View
        style={[
          styles.marker,
          isDone && styles.doneMarker,
          isNext && styles.nextMarker,
        ]}
      >
        {isDone ? (
          <Icon name="check" size={20} tone="success" />
        ) : (
          <AppText variant="bodyStrong" tone={isNext ? 'onPrimary' : 'neutral'}>
            {stepIndex + 1}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`home.setup.${step}.title`)}</AppText>
        <AppText variant="secondary">
          {isDone ? t('common.done') : t(`home.setup.${step}.hint`)}
        </AppText>
      </View>
    </View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    marker: {
      minWidth: MARKER_SIZE,
      minHeight: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: color.surfaceRaised,
    },
    doneMarker: { backgroundColor: getTint(color.success) },
    nextMarker: { backgroundColor: color.primary },
    text: { flex: 1 },
  });
}
