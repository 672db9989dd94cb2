import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../shared/components/AppText';
import { Button } from '../../../../shared/components/Button';
import { KeyValueRow } from '../../../../shared/components/KeyValueRow';
import { Pill } from '../../../../shared/components/Pill';
import { useAdapters } from '../../../../shared/contexts';
import { useAction } from '../../../../shared/hooks/useAction';
import type { Theme } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';
import { useLocation } from '../../hooks/useLocation';

const STATUS_APPEARANCE = {
  recorded: { tone: 'success', icon: 'map-marker' },
  locating: { tone: 'neutral', icon: 'crosshairs-gps' },
  missing: { tone: 'warning', icon: 'map-marker-off' },
} as const;

export function LocationRow() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { device } = useAdapters();
  const { status, hasRetried, retryLocation } = useLocation();
  const { runAction: openSettings } = useAction(() => device.openSettings());

  return (
    <>
      <KeyValueRow
        label={t('wizard.location.title')}
        value={
          <Pill
            {...STATUS_APPEARANCE[status]}
            label={t(`wizard.location.${status}`)}
          />
        }
      />
      {status === 'missing' && (
        <View style={styles.help}>
          <AppText variant="secondary">
            {hasRetried
              ? t('wizard.location.retryFailed')
              : t('wizard.location.optional')}
          </AppText>
          <View style={styles.actions}>
            <Button
              variant="text"
              icon="refresh"
              label={t('common.retry')}
              onPress={retryLocation}
            />
            {hasRetried && (
              <Button
                variant="text"
                icon="cog"
                label={t('common.openSettings')}
                onPress={openSettings}
              />
            )}
          </View>
        </View>
      )}
    </>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    help: { paddingBottom: 2 },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.lg,
      marginLeft: -spacing.sm,
    },
  });
}
