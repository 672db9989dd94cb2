import type { NativeConfig } from 'react-native-config';

import type { Configuration } from '../interfaces/Adapters';

const DEFAULT_API_URL = 'http://localhost:8000';

export function createConfiguration(
  { API_URL = DEFAULT_API_URL }: NativeConfig,
  build: Omit<Configuration, 'apiUrl'>,
): Configuration {
  const apiUrl = API_URL.trim().replace(/\/+$/, '');
  const schemes = build.isReleaseBuild ? ['https://'] : ['https://', 'http://'];
  if (!schemes.some(scheme => apiUrl.startsWith(scheme))) {
    throw new Error(
      `API_URL in .env must start with ${schemes.join(' or ')}, received "${API_URL}"`,
    );
  }
  return { ...build, apiUrl };
}
