import {
  createPermissions,
  createPromptHandler,
  createSettingHandler,
  grantedHandler,
} from './createPermissions';

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const ACCURACY_PURPOSE_KEY = 'WorkDayAccuracy';

function createAccuracyHandler(Permissions, locationHandler) {
  async function resolveStatus(getAccuracy, statusWhenReduced) {
    // The library's accuracy methods reject until location is granted.
    const locationStatus = await locationHandler.getStatus();
    if (locationStatus !== 'granted') {
      return locationStatus;
    }
    return (await getAccuracy()) === 'full' ? 'granted' : statusWhenReduced;
  }

  const requestAccuracy = () =>
    Permissions.requestLocationAccuracy({purposeKey: ACCURACY_PURPOSE_KEY});

  return {
    getStatus: () => resolveStatus(Permissions.checkLocationAccuracy, 'denied'),
    request: () => resolveStatus(requestAccuracy, 'blocked'),
  };
}

export function createIosPermissions({Permissions, DeviceSettings}) {
  const {CAMERA, LOCATION_ALWAYS, LOCATION_WHEN_IN_USE} =
    Permissions.PERMISSIONS.IOS;
  const location = createPromptHandler(Permissions, LOCATION_WHEN_IN_USE);

  const handlersByName = {
    camera: createPromptHandler(Permissions, CAMERA),
    location,
    preciseLocation: createAccuracyHandler(Permissions, location),
    backgroundLocation: createPromptHandler(Permissions, LOCATION_ALWAYS),
    notifications: grantedHandler,
    locationServices: createSettingHandler(() =>
      DeviceSettings.isLocationEnabled(),
    ),
    unrestrictedBattery: grantedHandler,
  };

  // iOS links only to the app's own settings page.
  return createPermissions(handlersByName, () =>
    Permissions.openSettings('application'),
  );
}
