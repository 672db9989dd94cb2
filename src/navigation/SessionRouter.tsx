import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountDeletedScreen } from '../features/recovery/screens/AccountDeletedScreen';
import { InsecureAddressScreen } from '../features/recovery/screens/InsecureAddressScreen';
import { PreviousDataScreen } from '../features/recovery/screens/PreviousDataScreen';
import { StartingScreen } from '../features/recovery/screens/StartingScreen';
import { StorageErrorScreen } from '../features/recovery/screens/StorageErrorScreen';
import { AccountProvider } from '../shared/AccountProvider';
import { useSession } from '../shared/contexts';
import type { Theme } from '../shared/theme/theme';
import { useThemedStyles } from '../shared/theme/ThemeProvider';
import { SignInNavigator } from './SignInNavigator';
import { StackNavigator } from './StackNavigator';

/** Chooses what the app shows for each state of the session. */
export function SessionRouter(): ReactElement {
  const session = useSession(state => state.session);
  const navigationTheme = useThemedStyles(createNavigationTheme);

  switch (session.status) {
    case 'starting':
      return <StartingScreen />;
    case 'insecureApiUrl':
      return <InsecureAddressScreen />;
    case 'storageError':
      return <StorageErrorScreen />;
    case 'previousDataFound':
      return <PreviousDataScreen email={session.account.email} />;
    case 'accountDeleted':
      return (
        <AccountProvider services={session.services}>
          <AccountDeletedScreen />
        </AccountProvider>
      );
    case 'signedOut':
      return (
        <NavigationContainer theme={navigationTheme}>
          <SignInNavigator />
        </NavigationContainer>
      );
    case 'signedIn':
      return (
        <AccountProvider services={session.services}>
          <NavigationContainer theme={navigationTheme}>
            <StackNavigator />
          </NavigationContainer>
        </AccountProvider>
      );
  }
}

function createNavigationTheme({ isDark, color }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: color.background },
  };
}
