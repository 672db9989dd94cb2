import type { NativeConfig } from 'react-native-config';

import type { Configuration } from '../interfaces/Adapters';

const DEFAULT_API_URL = 'http://localhost:8000';

export function createConfiguration(
  { API_URL = DEFAULT_API_URL }: NativeConfig,
  build: Omit<Configuration, 'apiUrl'>,
): Configuration {
  return { ...build, apiUrl: API_URL.trim().replace(/\/+$/, '') };
}
