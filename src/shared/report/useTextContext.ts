import { useTranslation } from 'react-i18next';

import type { TextContext } from '../../i18n/textContext';
import { useLanguage } from '../hooks/useLanguage';

/** Combines the screen's language with the UTC offset where a report or addendum was made. */
export function useTextContext({
  utcOffsetMinutes,
}: Pick<TextContext, 'utcOffsetMinutes'>): TextContext {
  const { t } = useTranslation();
  return { t, language: useLanguage(), utcOffsetMinutes };
}
