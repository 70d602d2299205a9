const PERMISSION_DENIED_CODE = 1;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  // A stationary phone must deliver fixes too.
  distanceFilter: 0,
  maximumAge: 0,
  interval: 2000,
};

function convertToFix({coords, mocked, timestamp}) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    mocked: Boolean(mocked),
    timestampMs: Math.floor(timestamp),
  };
}

/** @returns {import('./adapterTypes').Location} */
export function createLocation(Geolocation, {requiresContinuousWatch}) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'always',
    // Falls back to Android's own provider on a phone without Play Services.
    locationProvider: 'playServices',
  });

  function watchPosition(onFix, onError) {
    const handlePosition = position => {
      // iOS marks an invalid coordinate with a negative accuracy.
      if (position.coords.accuracy >= 0) {
        onFix(convertToFix(position));
      }
    };
    const handleError = error => {
      const isDenied = error.code === PERMISSION_DENIED_CODE;
      onError({code: isDenied ? 'permissionDenied' : 'unavailable'});
    };
    let watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );

    return () => {
      Geolocation.clearWatch(watchId);
      // The library reuses ids, so a second call could stop a later watch.
      watchId = null;
    };
  }

  return {requiresContinuousWatch, watchPosition};
}
