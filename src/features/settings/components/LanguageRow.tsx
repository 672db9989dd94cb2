import { useTranslation } from 'react-i18next';

import { usePreferences } from '../../../shared/contexts';
import { LANGUAGE_OPTIONS } from '../../../shared/pickers/LanguageSheet';
import { PreferenceRow } from './PreferenceRow';

export function LanguageRow() {
  const { t } = useTranslation();
  const language = usePreferences(state => state.language);
  const setLanguage = usePreferences(state => state.setLanguage);

  return (
    <PreferenceRow
      icon="translate"
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onSelect={setLanguage}
    />
  );
}
