import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { CardList } from './CardList';
import { Skeleton } from './Skeleton';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={64} height={52} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={14} />
              <Skeleton width="80%" height={12} />
            </View>
          </View>
        ))}
      </CardList>
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  });
}
