import { useCallback } from 'react';

import { describeError } from '../../i18n/domainText';
import { useLanguage } from './useLanguage';
import { useToast } from './useToast';

/** Returns a rejection handler for saves that run without a button: `save().catch(showError)`. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const language = useLanguage();
  return useCallback(
    error => showToast(describeError(error, language), 'danger'),
    [showToast, language],
  );
}
