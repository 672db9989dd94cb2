import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../../i18n';
import { Chip } from '../../../shared/components/Chip';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { LanguageSheet } from '../../../shared/pickers/LanguageSheet';

/** Changes the language of the report, and with it that of the renter's step. */
export function LanguageChip({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const { inspection } = useServices();
  const { runAction: updateFields } = useAction(inspection.updateFields);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Chip
        variant="action"
        icon="translate"
        label={currentLanguage.toUpperCase()}
        accessibilityLabel={t('signing.renter.changeLanguage', {
          language: LANGUAGE_NAMES[currentLanguage],
        })}
        onPress={() => setIsChoosing(true)}
      />
      <LanguageSheet
        visible={isChoosing}
        title={t('signing.renter.languageTitle')}
        value={currentLanguage}
        onClose={() => setIsChoosing(false)}
        onSelect={language => updateFields(reportId, { language })}
      />
    </>
  );
}
