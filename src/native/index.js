import Bugsnag from '@bugsnag/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import axios from 'axios';
import {
  AppRegistry,
  AppState,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import BlobUtil from 'react-native-blob-util';
import buildSettings from 'react-native-config';
import NativeDatePicker from 'react-native-date-picker';
import * as Keychain from 'react-native-keychain';
import * as Localize from 'react-native-localize';
import MapView, {Circle, Marker, Polyline} from 'react-native-maps';
import * as Permissions from 'react-native-permissions';
import Share from 'react-native-share';
import * as VisionCamera from 'react-native-vision-camera';
import {version as appVersion} from '../../package.json';
import {createAppState} from './appState';
import {
  createAndroidBackgroundService,
  iosBackgroundService,
} from './backgroundService';
import {createCameraView} from './camera/createCameraView';
import {createConfig} from './config';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {createDatePicker} from './createDatePicker';
import {createFiles} from './files/createFiles';
import {createKeychain} from './keychain';
import {createLocale} from './locale';
import {createLocation} from './location';
import {createMapView} from './map/createMapView';
import {createAndroidPermissions} from './permissions/androidPermissions';
import {createIosPermissions} from './permissions/iosPermissions';
import {createSharing} from './sharing';
import {createStorage} from './storage';

const isAndroid = Platform.OS === 'android';

const clock = {
  getTime: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timeoutId => clearTimeout(timeoutId),
};

function createAndroidAdapters(crashReporter) {
  return {
    location: createLocation(Geolocation, {requiresContinuousWatch: false}),
    backgroundService: createAndroidBackgroundService({
      BackgroundActions,
      AppRegistry,
      clock,
      crashReporter,
    }),
    permissions: createAndroidPermissions({
      Permissions,
      DeviceSettings: NativeModules.DeviceSettings,
      Linking,
      apiLevel: Platform.Version,
    }),
  };
}

function createIosAdapters() {
  return {
    location: createLocation(Geolocation, {requiresContinuousWatch: true}),
    backgroundService: iosBackgroundService,
    permissions: createIosPermissions({
      Permissions,
      DeviceSettings: NativeModules.DeviceSettings,
    }),
  };
}

/** @returns {import('./adapterTypes').Adapters} */
export function createNativeAdapters() {
  // Created first, so that it reports a failure to create any other adapter.
  const crashReporter = createCrashReporter(
    Bugsnag,
    buildSettings.BUGSNAG_API_KEY,
  );
  const config = createConfig({buildSettings, appVersion, isDebug: __DEV__});

  return {
    ...(isAndroid ? createAndroidAdapters(crashReporter) : createIosAdapters()),
    config,
    clock,
    crashReporter,
    storage: createStorage(createAsyncStorage),
    keychain: createKeychain(Keychain),
    httpTransport: axios.getAdapter('xhr'),
    openSocket: url => new WebSocket(url),
    connectivity: createConnectivity(NetInfo, config.apiBaseUrl),
    appState: createAppState(AppState),
    locale: createLocale(Localize),
    files: createFiles({BlobUtil, DocumentPicker, clock}),
    sharing: createSharing(Share),
    MapView: createMapView(
      {MapView, Circle, Marker, Polyline},
      {isAndroid, googleMapsApiKey: buildSettings.GOOGLE_MAPS_API_KEY},
    ),
    CameraView: createCameraView(VisionCamera, BlobUtil),
    DatePicker: createDatePicker(NativeDatePicker),
  };
}
