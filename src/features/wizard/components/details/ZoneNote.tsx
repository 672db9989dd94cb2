import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DAMAGE_WORDS,
  hasDamageWord,
  toggleDamageWord,
} from '../../../../domain/damageWords';
import { MAX_NOTE_LENGTH } from '../../../../domain/limits';
import { sanitiseText } from '../../../../domain/text';
import { getZoneEntry } from '../../../../domain/zoneStatus';
import { Chip } from '../../../../shared/components/Chip';
import { ChipRow } from '../../../../shared/components/ChipRow';
import { TextField } from '../../../../shared/components/TextField';
import { useServices } from '../../../../shared/contexts';
import { useAutosavedValue } from '../../../../shared/forms/useAutosavedValue';
import { useErrorToast } from '../../../../shared/hooks/useErrorToast';
import type { Theme } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';
import { useDraft } from '../../hooks/useDraft';
import { useWizard } from '../../hooks/useWizard';

/** The only component that selects the note, and so the only one that typing re-renders. */
export function ZoneNote({ zoneEntryId }: { zoneEntryId: string }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const showError = useErrorToast();
  const { inspection } = useServices();
  const { reportId } = useWizard();
  const entry = useDraft(({ document }) => getZoneEntry(document, zoneEntryId));
  const [note, setNote] = useAutosavedValue(entry.note, text =>
    inspection.setZoneNote(reportId, zoneEntryId, text),
  );
  const knownNote = entry.knownDamage?.note ?? '';

  function renderWord(word: string) {
    const isSelected = hasDamageWord(note, word, knownNote);
    const toggledNote = toggleDamageWord(note, word, knownNote);

    function toggleWord() {
      setNote(toggledNote);
      if (!isSelected) {
        inspection
          .setZoneOutcome(reportId, zoneEntryId, 'newDamage')
          .catch(showError);
      }
    }

    return (
      <Chip
        key={word}
        tone="danger"
        label={word}
        selected={isSelected}
        disabled={toggledNote.length > MAX_NOTE_LENGTH}
        onPress={toggleWord}
      />
    );
  }

  return (
    <View style={styles.note}>
      <ChipRow>
        {DAMAGE_WORDS.map(key => renderWord(t(`wizard.damageWord.${key}`)))}
      </ChipRow>
      <TextField
        multiline
        hideLabel
        label={t('wizard.details.note')}
        placeholder={
          entry.condition === 'damaged'
            ? t('wizard.details.damagePlaceholder')
            : t('wizard.details.notePlaceholder')
        }
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={text => setNote(sanitiseText(text))}
      />
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    note: { gap: 2, paddingTop: 2, paddingBottom: spacing.md },
  });
}
