import { createConfiguration } from '../../src/adapters/configuration';

const DEBUG_BUILD = { appVersion: '1.0.0', isReleaseBuild: false };
const RELEASE_BUILD = { appVersion: '1.0.0', isReleaseBuild: true };

it('defaults to the local API in a debug build', () => {
  expect(createConfiguration({}, DEBUG_BUILD).apiUrl).toBe(
    'http://localhost:8000',
  );
});

it('removes whitespace and the trailing slash from API_URL', () => {
  const { apiUrl } = createConfiguration(
    { API_URL: ' https://api.example/ ' },
    RELEASE_BUILD,
  );

  expect(apiUrl).toBe('https://api.example');
});

it.each(['http://api.example', undefined])(
  'rejects API_URL %s in a release build',
  apiUrl => {
    expect(() =>
      createConfiguration({ API_URL: apiUrl }, RELEASE_BUILD),
    ).toThrow('must start with https://, received');
  },
);

it('rejects an API_URL without a scheme', () => {
  expect(() =>
    createConfiguration({ API_URL: 'api.example' }, DEBUG_BUILD),
  ).toThrow('received "api.example"');
});
