import {createFakeAppState} from '../fakes/createFakeAppState';
import {createFakeBackgroundService} from '../fakes/createFakeBackgroundService';
import {createFakeConnectivity} from '../fakes/createFakeConnectivity';
import {createFakeCrashReporter} from '../fakes/createFakeCrashReporter';
import {createFakeFiles} from '../fakes/createFakeFiles';
import {createFakeKeychain} from '../fakes/createFakeKeychain';
import {createFakeLocation} from '../fakes/createFakeLocation';
import {createFakePermissions} from '../fakes/createFakePermissions';
import {createFakeStorage} from '../fakes/createFakeStorage';

/** One phone, as in-memory fakes, connected to `server`. */
export function createTestAdapters({clock, server}) {
  const permissions = createFakePermissions();
  return {
    config: {apiBaseUrl: 'https://api.fieldstride.test', appVersion: '1.0.0'},
    locale: {
      languageTag: 'en-US',
      regionCode: 'US',
      timeZone: 'UTC',
      currencyCode: 'USD',
    },
    clock,
    httpTransport: server.httpTransport,
    openSocket: server.openSocket,
    appState: createFakeAppState(),
    backgroundService: createFakeBackgroundService({permissions}),
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    files: createFakeFiles(server),
    keychain: createFakeKeychain(),
    location: createFakeLocation({clock, permissions}),
    permissions,
    storage: createFakeStorage(),
  };
}
