import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAddendumDraftEmpty } from '../../../domain/entities/addendum';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useAddendumDraft } from '../../../shared/report/useAddendumDraft';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

const LOCKED_ACTIONS = [
  { labelKey: 'common.edit', icon: 'pencil-outline' },
  { labelKey: 'common.delete', icon: 'delete-outline' },
] as const;

/** Shows why Edit and Delete are disabled, and offers an addendum instead. */
export function LockedActionsCard({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const styles = useThemedStyles(createStyles);
  const { data: draft } = useAddendumDraft(reportId);
  const addendumAction =
    draft && !isAddendumDraftEmpty(draft) ? 'continue' : 'add';

  return (
    <CardList>
      <View style={styles.locked}>
        <Notice icon="lock-outline" message={t('errors.reportLocked')} />
        <View style={styles.buttons}>
          {LOCKED_ACTIONS.map(({ labelKey, icon }) => (
            <Button
              key={labelKey}
              variant="secondary"
              compact
              disabled
              icon={icon}
              label={t(labelKey)}
              onPress={() => undefined}
              style={styles.button}
            />
          ))}
        </View>
      </View>
      <ListRow
        icon="text-box-plus-outline"
        tone="primary"
        title={t(`reports.addenda.${addendumAction}`)}
        subtitle={t(`reports.addenda.${addendumAction}Hint`)}
        chevron
        onPress={() => navigation.navigate('AddendumForm', { reportId })}
      />
    </CardList>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    locked: { gap: spacing.md, paddingVertical: spacing.md },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  });
}
