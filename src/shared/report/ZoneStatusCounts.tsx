import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ZoneStatus } from '../../domain/zoneStatus';
import { ZoneStatusPill } from '../components/ZoneStatusPill';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

const COUNTED_STATUSES = [
  'ok',
  'repaired',
  'knownDamage',
  'newDamage',
] as const;

/** The legend of a zone map: `5 OK`, `1 known`, `1 new`. */
export function ZoneStatusCounts({
  zones,
}: {
  zones: { status: ZoneStatus }[];
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      {COUNTED_STATUSES.map(status => {
        const count = zones.filter(zone => zone.status === status).length;
        return (
          count > 0 && (
            <ZoneStatusPill
              key={status}
              status={status}
              label={t(`reports.zoneCount.${status}`, { count })}
            />
          )
        );
      })}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: spacing.sm,
    },
  });
}
