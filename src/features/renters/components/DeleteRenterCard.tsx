import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RenterSummary } from '../../../domain/summaries';
import { CardList } from '../../../shared/components/CardList';
import { DestructiveRow } from '../../../shared/components/DestructiveRow';
import { useServices } from '../../../shared/contexts';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useToast } from '../../../shared/hooks/useToast';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

export function DeleteRenterCard({ summary }: { summary: RenterSummary }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { renters } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { id, fullName: name } = summary.renter;

  async function deleteRenter(): Promise<void> {
    await renters.deleteRenter(id);
    showToast(t('renters.delete.done'));
    navigation.goBack();
  }

  return (
    <View style={styles.card}>
      <CardList>
        <DestructiveRow
          label={t('renters.delete.action')}
          refusal={
            summary.rentalCount > 0 && {
              title: t('renters.delete.refusalTitle', { name }),
              message: t('errors.renterHasRentals'),
            }
          }
          confirmation={{
            title: t('renters.delete.title', { name }),
            message: t('renters.delete.message'),
            confirmLabel: t('common.delete'),
          }}
          onConfirm={deleteRenter}
        />
      </CardList>
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ card: { marginTop: spacing.md } });
}
