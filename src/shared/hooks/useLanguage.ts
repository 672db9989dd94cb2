import { useTranslation } from 'react-i18next';

import type { Language } from '../../domain/entities/fields';
import { resolveLanguage } from '../../i18n';

/** Returns the language of the nearest `I18nextProvider`. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage(i18n.language);
}
