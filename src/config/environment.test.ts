import { readEnvironment } from './environment';

function configureBuild({ isRelease, apiUrl = '', mapboxToken = '' }) {
  jest.replaceProperty(globalThis, '__DEV__', !isRelease);
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = mapboxToken;
}

afterEach(() => jest.restoreAllMocks());

it('defaults to the local API and no map token in a debug build', () => {
  configureBuild({ isRelease: false });

  expect(readEnvironment()).toEqual({ apiUrl: 'http://localhost:8000', mapboxToken: null });
});

it('reads a release configuration, without the trailing slash', () => {
  configureBuild({ isRelease: true, apiUrl: 'https://api.example.org/', mapboxToken: 'pk.1' });

  expect(readEnvironment()).toEqual({ apiUrl: 'https://api.example.org', mapboxToken: 'pk.1' });
});

it.each(['', 'http://api.example.org'])('refuses the address "%s" in a release', (apiUrl) => {
  configureBuild({ isRelease: true, apiUrl });

  expect(readEnvironment).toThrow('must start with https://');
});
