// Device settings that a state can spread; see preview/phone/createDeviceSettings.js.

export const LOADING = {settings: {serverFault: 'timeout'}};
export const SERVER_ERROR = {settings: {serverFault: 'error'}};
export const OFFLINE = {settings: {isOffline: true}};
export const NO_GPS_SIGNAL = {settings: {hasSignal: false}};
export const NO_MAP = {settings: {deviceFault: 'noMap'}};
export const LARGE_TEXT = {settings: {fontScale: 2}};
export const PERMISSIONS_BLOCKED = {
  settings: {permissions: {camera: 'blocked', location: 'blocked'}},
};

/** The states of a screen that loads its content from the server. */
export const REQUEST_STATES = {
  loading: LOADING,
  error: SERVER_ERROR,
  offline: OFFLINE,
};
