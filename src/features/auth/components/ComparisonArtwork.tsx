import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ANNOTATION_COLOR_VALUES } from '../../../domain/annotationPaths';
import { Card } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Pill';
import { Thumbnail } from '../../../shared/components/Thumbnail';
import { ZoneStatusPill } from '../../../shared/components/ZoneStatusPill';
import { ILLUSTRATION_COLORS } from '../../../shared/theme/illustrationColors';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

/** A drawn before-and-after comparison: the same van twice, with a scratch circled at return. */
export function ComparisonArtwork() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View aria-hidden>
      <Card>
        <View style={styles.photos}>
          <View style={styles.photo}>
            <Thumbnail size="tile" caption={t('domain.handover.checkin')} />
          </View>
          <View style={styles.photo}>
            <Thumbnail size="tile" caption={t('domain.handover.checkout')}>
              <Svg width="100%" height="100%" viewBox="0 0 100 80">
                <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                  <Path
                    d="M42 43l9-5M46 44l8-4.5"
                    stroke={ILLUSTRATION_COLORS.trim}
                  />
                  <G stroke={ANNOTATION_COLOR_VALUES.red} strokeWidth={1.8}>
                    <Circle cx={48} cy={41} r={11} />
                    <Path d="M76 7L58 29l1-8m-1 8l7.5-3" />
                  </G>
                </G>
              </Svg>
            </Thumbnail>
          </View>
        </View>
        <View style={styles.pills}>
          <Pill
            tone="success"
            icon="lock"
            label={t('domain.reportStatus.signed')}
          />
          <ZoneStatusPill status="newDamage" />
        </View>
      </Card>
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    photos: { flexDirection: 'row', gap: spacing.sm },
    photo: { flex: 1 },
    pills: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
  });
}
