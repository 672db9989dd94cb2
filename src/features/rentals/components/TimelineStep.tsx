import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import type { Theme, Tone } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

const MARKERS = {
  done: { name: 'check-circle', tone: 'success' },
  current: { name: 'radiobox-marked', tone: 'primary' },
  upcoming: { name: 'circle-outline', tone: 'neutral' },
  cancelled: { name: 'close-circle', tone: 'danger' },
} satisfies Record<string, { name: IconName; tone: Tone }>;

export type StepState = keyof typeof MARKERS;

interface TimelineStepProps {
  state: StepState;
  title: string;
  /** Secondary text at the end of the title's line. */
  detail?: string;
  subtitle?: string;
  isLast?: boolean;
  children?: ReactNode;
}

export function TimelineStep({
  state,
  title,
  detail,
  subtitle,
  isLast = false,
  children,
}: TimelineStepProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.step}>
      <View
        accessible
        role="img"
        aria-label={t(`rentals.step.${state}`, { title })}
        style={styles.marker}
      >
        <Icon {...MARKERS[state]} size={22} />
        {!isLast && (
          <View style={[styles.line, state === 'done' && styles.doneLine]} />
        )}
      </View>
      <View style={[styles.body, !isLast && styles.spacedBody]}>
        <View>
          <View style={styles.heading}>
            <AppText
              variant="bodyStrong"
              tone={state === 'upcoming' ? 'neutral' : 'onSurface'}
              style={styles.title}
            >
              {title}
            </AppText>
            {!!detail && <AppText variant="secondary">{detail}</AppText>}
          </View>
          {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
        </View>
        {children}
      </View>
    </View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    step: { flexDirection: 'row', gap: spacing.md },
    marker: { alignItems: 'center' },
    line: {
      flex: 1,
      width: 2,
      marginVertical: 2,
      borderRadius: radius.round,
      backgroundColor: color.outline,
    },
    doneLine: { backgroundColor: color.success },
    body: { flex: 1, gap: spacing.sm },
    spacedBody: { paddingBottom: spacing.lg },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
  });
}
