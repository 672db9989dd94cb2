import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';

import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { AccountProvider } from '../shared/AccountProvider';
import { useSession } from '../shared/contexts';
import type { Theme } from '../shared/theme/theme';
import { useThemedStyles } from '../shared/theme/ThemeProvider';
import { StackNavigator } from './StackNavigator';

/** Chooses what the app shows for each state of the session. */
export function SessionRouter() {
  const session = useSession(state => state.session);
  const navigationTheme = useThemedStyles(createNavigationTheme);

  if (session.status !== 'signedIn') {
    return <SignInScreen />;
  }
  return (
    <AccountProvider services={session.services}>
      <NavigationContainer theme={navigationTheme}>
        <StackNavigator />
      </NavigationContainer>
    </AccountProvider>
  );
}

function createNavigationTheme({ isDark, color }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: color.background },
  };
}
