import { createConfiguration } from '../../src/adapters/configuration';

const BUILD = { appVersion: '1.0.0', isReleaseBuild: false };

it('defaults to the local API', () => {
  expect(createConfiguration({}, BUILD).apiUrl).toBe('http://localhost:8000');
});

it('removes whitespace and the trailing slash from API_URL', () => {
  const config = { API_URL: ' https://api.example/ ' };

  expect(createConfiguration(config, BUILD).apiUrl).toBe('https://api.example');
});
