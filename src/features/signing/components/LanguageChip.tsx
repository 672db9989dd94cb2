import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../../i18n';
import { Chip } from '../../../shared/components/Chip';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useSheet } from '../../../shared/hooks/useSheet';
import { LanguageSheet } from '../../../shared/pickers/LanguageSheet';

/** Changes the language of the report, and with it that of the renter's step. */
export function LanguageChip({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const { inspection } = useServices();
  const { runAction: updateFields } = useAction(inspection.updateFields);
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <Chip
        variant="action"
        icon="translate"
        label={currentLanguage.toUpperCase()}
        accessibilityLabel={t('signing.renter.changeLanguage', {
          language: LANGUAGE_NAMES[currentLanguage],
        })}
        onPress={openSheet}
      />
      <LanguageSheet
        {...sheetProps}
        title={t('signing.renter.languageTitle')}
        value={currentLanguage}

        onSelect={language => updateFields(reportId, { language })}
      />
    </>
  );
}
