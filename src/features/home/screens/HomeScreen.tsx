import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { FloatingButton } from '../../../shared/components/FloatingButton';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { useScrollProps } from '../../../shared/hooks/useScrollProps';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { SyncBanners } from '../../../shared/sync/SyncBanners';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { AgendaRow } from '../components/AgendaRow';
import { HomeHeader } from '../components/HomeHeader';
import { useAgenda } from '../hooks/useAgenda';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const styles = useThemedStyles(createStyles);
  const { today, query, items, canScan } = useAgenda();
  const scrollProps = useScrollProps({ hasFloatingButton: canScan });

  return (
    <Screen
      layout="fixed"
      header={<HomeHeader today={today} />}
      floatingButton={
        canScan && (
          <FloatingButton
            icon="qrcode-scan"
            label={t('home.scan')}
            onPress={() => navigation.navigate('Scan')}
          />
        )
      }
    >
      <FlatList
        {...scrollProps}
        data={items}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <AgendaRow item={item} />
          </View>
        )}
        ListHeaderComponent={SyncBanners}
        ListEmptyComponent={
          <QueryContent query={query}>{() => null}</QueryContent>
        }
      />
    </Screen>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ item: { marginBottom: spacing.md } });
}
