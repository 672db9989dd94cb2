import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ReducedMotionProvider } from './ReducedMotionProvider';
import { darkTheme, lightTheme, type Theme } from './theme';

type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

const ThemeContext = createContext(darkTheme);

/** Providers nest, so the camera can stay dark and the signature pad light. */
export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>
      <ReducedMotionProvider>{children}</ReducedMotionProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useThemedStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
