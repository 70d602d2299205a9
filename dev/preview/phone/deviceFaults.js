import {useEffect} from 'react';

function FailingMapView() {
  throw new Error('MapView failed to render: deviceFault is "mapCrash"');
}

function UnavailableCameraView({onUnavailable}) {
  useEffect(() => {
    onUnavailable();
  }, [onUnavailable]);
  return null;
}

function FailingCameraView({onError}) {
  useEffect(() => {
    onError(new Error('The camera is in use: deviceFault is "cameraError"'));
  }, [onError]);
  return null;
}

const createKeychain = operation => ({
  getToken: operation,
  setToken: operation,
  removeToken: operation,
});

/** The adapters that each value of the `deviceFault` setting replaces. */
export const ADAPTERS_BY_DEVICE_FAULT = {
  noCamera: {CameraView: UnavailableCameraView},
  cameraError: {CameraView: FailingCameraView},
  noMap: {MapView: null},
  mapCrash: {MapView: FailingMapView},
  keychainError: {
    keychain: createKeychain(() =>
      Promise.reject(
        new Error('The keychain is locked: deviceFault is "keychainError"'),
      ),
    ),
  },
  keychainTimeout: {keychain: createKeychain(() => new Promise(() => {}))},
};
