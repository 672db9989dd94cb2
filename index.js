// Must be first: other modules read `crypto.getRandomValues` when they load.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';

const adapters = createNativeAdapters();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
