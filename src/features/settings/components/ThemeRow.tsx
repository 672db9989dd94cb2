import { useTranslation } from 'react-i18next';

import { usePreferences } from '../../../shared/contexts';
import { PreferenceRow } from './PreferenceRow';

export function ThemeRow() {
  const { t } = useTranslation();
  const theme = usePreferences(state => state.theme);
  const setTheme = usePreferences(state => state.setTheme);

  return (
    <PreferenceRow
      icon="theme-light-dark"
      title={t('settings.theme.title')}
      options={[
        {
          value: 'light',
          label: t('settings.theme.light'),
          description: t('settings.theme.lightHint'),
        },
        { value: 'dark', label: t('settings.theme.dark') },
      ]}
      value={theme}
      onSelect={setTheme}
    />
  );
}
