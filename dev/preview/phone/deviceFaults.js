function FailingMapView() {
  throw new Error('MapView failed to render: deviceFault is "mapCrash"');
}

const createKeychain = operation => ({
  getToken: operation,
  setToken: operation,
  removeToken: operation,
});

/** The adapters that each value of the `deviceFault` setting replaces. */
export const ADAPTERS_BY_DEVICE_FAULT = {
  noMap: {MapView: null},
  mapCrash: {MapView: FailingMapView},
  keychainError: {
    keychain: createKeychain(() =>
      Promise.reject(new Error('The keychain is locked')),
    ),
  },
  keychainTimeout: {keychain: createKeychain(() => new Promise(() => {}))},
};
