import {createConfig} from './config';

test('uses the local server in a debug build without API_BASE_URL', () => {
  const config = createConfig({
    buildSettings: {API_BASE_URL: ''},
    isDebug: true,
  });

  expect(config.apiBaseUrl).toBe('http://localhost:8080');
});

test('removes a trailing slash from API_BASE_URL', () => {
  const buildSettings = {API_BASE_URL: 'https://api.example.com/'};

  const config = createConfig({buildSettings, isDebug: false});

  expect(config.apiBaseUrl).toBe('https://api.example.com');
});

test.each([undefined, 'http://api.example.com'])(
  'rejects API_BASE_URL %s in a release build',
  apiBaseUrl => {
    const buildSettings = {API_BASE_URL: apiBaseUrl};

    expect(() => createConfig({buildSettings, isDebug: false})).toThrow(
      'API_BASE_URL must start with https://',
    );
  },
);
