import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInCodeScreen } from '../features/auth/screens/SignInCodeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import type { SignInRoutes } from '../shared/types/navigation';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
