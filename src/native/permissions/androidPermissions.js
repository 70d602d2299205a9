import {
  createPermissions,
  createPromptHandler,
  createSettingHandler,
  grantedHandler,
} from './createPermissions';

const BACKGROUND_LOCATION_MIN_API_LEVEL = 29;

const SETTINGS_INTENTS = {
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function createLocationHandler(Permissions, permission) {
  const {ANDROID} = Permissions.PERMISSIONS;
  return {
    getStatus: () => Permissions.check(permission),
    async request() {
      // Android 12+ ignores a request for fine location alone.
      const statuses = await Permissions.requestMultiple([
        ANDROID.ACCESS_COARSE_LOCATION,
        ANDROID.ACCESS_FINE_LOCATION,
      ]);
      return statuses[permission];
    },
  };
}

function createNotificationsHandler(Permissions) {
  return {
    getStatus: async () => (await Permissions.checkNotifications()).status,
    request: async () => (await Permissions.requestNotifications()).status,
  };
}

export function createAndroidPermissions({
  Permissions,
  DeviceSettings,
  Linking,
  apiLevel,
}) {
  const {
    ACCESS_BACKGROUND_LOCATION,
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
    CAMERA,
  } = Permissions.PERMISSIONS.ANDROID;

  const handlersByName = {
    camera: createPromptHandler(Permissions, CAMERA),
    location: createLocationHandler(Permissions, ACCESS_COARSE_LOCATION),
    preciseLocation: createLocationHandler(Permissions, ACCESS_FINE_LOCATION),
    backgroundLocation:
      apiLevel >= BACKGROUND_LOCATION_MIN_API_LEVEL
        ? createPromptHandler(Permissions, ACCESS_BACKGROUND_LOCATION)
        : grantedHandler,
    notifications: createNotificationsHandler(Permissions),
    locationServices: createSettingHandler(() =>
      DeviceSettings.isLocationEnabled(),
    ),
    unrestrictedBattery: createSettingHandler(() =>
      DeviceSettings.isIgnoringBatteryOptimizations(),
    ),
  };

  function openSettings(page) {
    const openAppSettings = () => Permissions.openSettings('application');
    if (page in SETTINGS_INTENTS) {
      // Some vendors remove these settings pages.
      return Linking.sendIntent(SETTINGS_INTENTS[page]).catch(openAppSettings);
    }
    return page === 'notifications'
      ? Permissions.openSettings('notifications')
      : openAppSettings();
  }

  return createPermissions(handlersByName, openSettings);
}
