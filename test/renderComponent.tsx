import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Language } from '../src/domain/entities/fields';
import { getI18n } from '../src/i18n';
import { ToastProvider } from '../src/shared/components/ToastProvider';
import { ThemeProvider } from '../src/shared/theme/ThemeProvider';

const INSETS = { top: 44, right: 0, bottom: 34, left: 0 };

/** Renders a presentational component with the theme, translations, insets and toasts. */
export function renderComponent(
  element: ReactElement,
  language: Language = 'en',
) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <I18nextProvider i18n={getI18n(language)}>
        <SafeAreaInsetsContext value={INSETS}>
          <ThemeProvider preference="dark">
            <ToastProvider>{children}</ToastProvider>
          </ThemeProvider>
        </SafeAreaInsetsContext>
      </I18nextProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
