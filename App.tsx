import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { CrashScreen } from './src/features/recovery/screens/CrashScreen';
import { getI18n, resolveLanguage } from './src/i18n';
import { texts } from './src/i18n/texts';
import type { Adapters } from './src/interfaces/Adapters';
import { SessionRouter } from './src/navigation/SessionRouter';
import { createSessionService } from './src/services/session/sessionService';
import { ToastProvider } from './src/shared/components/ToastProvider';
import { AppContext } from './src/shared/contexts';
import { ThemeProvider } from './src/shared/theme/ThemeProvider';
import { createPreferencesStore } from './src/store/preferencesStore';
import { createSessionStore } from './src/store/sessionStore';

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps) {
  const [dependencies] = useState(() => ({
    adapters,
    preferencesStore: createPreferencesStore(adapters.preferenceStore),
    sessionStore: createSessionStore(createSessionService(adapters, texts)),
  }));
  const { preferencesStore, sessionStore } = dependencies;
  const theme = useStore(preferencesStore, state => state.theme);
  const language = useStore(preferencesStore, state =>
    state.language === 'system'
      ? resolveLanguage(adapters.device.getLocale())
      : state.language,
  );

  useEffect(() => {
    const { restoreSession, closeSession } = sessionStore.getState();
    restoreSession();
    return () => {
      closeSession();
    };
  }, [sessionStore]);

  return (
    <AppContext value={dependencies}>
      <I18nextProvider i18n={getI18n(language)}>
        <ThemeProvider preference={theme}>
          <ToastProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <SessionRouter />
            </ErrorBoundary>
          </ToastProvider>
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}
