import {version} from '../../../package.json';
import {createFakeAppState} from '../../fakes/createFakeAppState';
import {createFakeBackgroundService} from '../../fakes/createFakeBackgroundService';
import {createFakeConnectivity} from '../../fakes/createFakeConnectivity';
import {createFakeLocation} from '../../fakes/createFakeLocation';
import {createFakePermissions} from '../../fakes/createFakePermissions';
import {CameraView} from '../adapters/CameraView';
import {createBlobFiles} from '../adapters/createBlobFiles';
import {createDownloadSharing} from '../adapters/createDownloadSharing';
import {createFaultyNetwork} from '../adapters/createFaultyNetwork';
import {createOffsetClock} from '../adapters/createOffsetClock';
import {DatePicker} from '../adapters/DatePicker';
import {
  createIndexedDbStorage,
  createStorageKeychain,
} from '../adapters/indexedDb';
import {MapView} from '../adapters/map/MapView';
import {ADAPTERS_BY_DEVICE_FAULT} from './deviceFaults';

/** The fakes whose state follows the device's settings. */
function createSensors({clock, settings}) {
  const appState = createFakeAppState();
  const connectivity = createFakeConnectivity();
  const permissions = createFakePermissions({
    statuses: settings.getState().permissions,
  });
  const location = createFakeLocation({clock, permissions});

  function applySettings(changes) {
    const {hasSignal, position} = settings.getState();
    if ('position' in changes || 'hasSignal' in changes) {
      location.setPosition(hasSignal ? position : null);
    }
    if ('isOffline' in changes) {
      connectivity.setConnected(!changes.isOffline);
    }
    if ('isInBackground' in changes) {
      appState.setActive(!changes.isInBackground);
    }
  }
  applySettings(settings.getState());
  settings.subscribe(applySettings);
  permissions.subscribe(() =>
    settings.updateState({permissions: permissions.getStatuses()}),
  );

  return {appState, connectivity, location, permissions};
}

/** @returns {import('../../../src/native/adapterTypes').Adapters} */
export function createAdapters({
  apiUrl,
  clockOffsetMs,
  deviceName,
  ioTracker,
  settings,
}) {
  const clock = createOffsetClock({initialOffsetMs: clockOffsetMs, ioTracker});
  const network = createFaultyNetwork({clock, ioTracker, settings});
  const sensors = createSensors({clock, settings});
  const openStorage = name =>
    createIndexedDbStorage(`${name}:${deviceName}`, ioTracker);

  return {
    ...network,
    ...sensors,
    config: {apiBaseUrl: apiUrl, appVersion: version},
    clock,
    storage: openStorage('storage'),
    keychain: createStorageKeychain(openStorage('keychain')),
    files: createBlobFiles({...network, storage: openStorage('files')}),
    locale: {
      languageTag: settings.getState().languageTag,
      regionCode: 'US',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      currencyCode: 'USD',
    },
    backgroundService: createFakeBackgroundService(sensors),
    sharing: createDownloadSharing(),
    crashReporter: {setUser() {}, reportError: console.error},
    MapView,
    CameraView,
    DatePicker,
    ...ADAPTERS_BY_DEVICE_FAULT[settings.getState().deviceFault],
  };
}
