import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RentalFormValues } from '../../../domain/forms/rentalForm';
import { LANGUAGE_NAMES } from '../../../i18n';
import { SelectField } from '../../../shared/components/SelectField';
import { useSheet } from '../../../shared/hooks/useSheet';
import { LanguageSheet } from '../../../shared/pickers/LanguageSheet';

export function LanguageField({ hasDraft }: { hasDraft: boolean }) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const { field } = useController<RentalFormValues, 'language'>({
    name: 'language',
  });

  return (
    <>
      <SelectField
        label={t('rentals.language')}
        icon="translate"
        value={LANGUAGE_NAMES[field.value]}
        hint={
          hasDraft
            ? t('rentals.form.draftLanguageHint')
            : t('rentals.form.languageHint')
        }
        onPress={openSheet}
      />
      <LanguageSheet
        {...sheetProps}
        title={t('rentals.language')}
        value={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
