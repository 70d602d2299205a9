const DEBUG_API_BASE_URL = 'http://localhost:8080';

export function createConfig({buildSettings, appVersion, isDebug}) {
  const apiBaseUrl = buildSettings.API_BASE_URL || DEBUG_API_BASE_URL;
  // iOS permits cleartext to local addresses in release builds too.
  if (!isDebug && !apiBaseUrl.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL must start with https:// in a release build, got ${apiBaseUrl}`,
    );
  }
  return {apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''), appVersion};
}
