import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listLevelValues } from '../../../../domain/entities/reportEntries';
import type { LevelKind } from '../../../../domain/entities/vehicle';
import { Card } from '../../../../shared/components/Card';
import { SectionHeader } from '../../../../shared/components/SectionHeader';
import { SegmentedControl } from '../../../../shared/components/SegmentedControl';
import { useServices } from '../../../../shared/contexts';
import { useErrorToast } from '../../../../shared/hooks/useErrorToast';
import type { Theme } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';
import { useDraft } from '../../hooks/useDraft';
import { useWizard } from '../../hooks/useWizard';

export function LevelsCard() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const showError = useErrorToast();
  const { inspection } = useServices();
  const { reportId } = useWizard();
  const { levels, checkinLevels } = useDraft(({ document, checkin }) => ({
    levels: document.levelEntries,
    checkinLevels: checkin?.signedContent.levelEntries ?? [],
  }));

  function describeCheckinValue(kind: LevelKind): string | undefined {
    const value = checkinLevels.find(level => level.kind === kind)?.value;
    return value
      ? t('wizard.valueAtCheckin', { value: t(`domain.levelValue.${value}`) })
      : undefined;
  }

  if (levels.length === 0) {
    return null;
  }
  return (
    <Card>
      {levels.map(({ kind, value }) => (
        <View key={kind} style={styles.level}>
          <SectionHeader
            title={t(`domain.levelKind.${kind}`)}
            detail={describeCheckinValue(kind)}
          />
          <SegmentedControl
            accessibilityLabel={t(`domain.levelKind.${kind}`)}
            options={listLevelValues(kind).map(option => ({
              value: option,
              label: t(`domain.levelValue.${option}`),
            }))}
            value={value}
            onChange={option =>
              inspection
                .setLevel(reportId, { kind, value: option })
                .catch(showError)
            }
          />
        </View>
      ))}
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ level: { gap: spacing.sm } });
}
