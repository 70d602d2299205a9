import {createAndroidPermissions} from './androidPermissions';

function createFixture({apiLevel = 34, ...overrides} = {}) {
  const Permissions = {
    PERMISSIONS: {
      ANDROID: {
        ACCESS_BACKGROUND_LOCATION: 'background',
        ACCESS_COARSE_LOCATION: 'coarse',
        ACCESS_FINE_LOCATION: 'fine',
        CAMERA: 'camera',
      },
    },
    openSettings: jest.fn(),
    ...overrides,
  };
  const Linking = {sendIntent: jest.fn(async () => {})};
  const DeviceSettings = {
    isLocationEnabled: async () => true,
    isIgnoringBatteryOptimizations: async () => false,
  };
  const permissions = createAndroidPermissions({
    Permissions,
    DeviceSettings,
    Linking,
    apiLevel,
  });
  return {Linking, Permissions, permissions};
}

test('requests coarse and fine location together', async () => {
  const requestMultiple = jest.fn(async () => ({}));
  const {permissions} = createFixture({requestMultiple});

  await permissions.request('preciseLocation');

  expect(requestMultiple).toHaveBeenCalledWith(['coarse', 'fine']);
});

test.each([
  ['location', 'granted'],
  ['preciseLocation', 'denied'],
])('an approximate grant leaves %s %s', async (name, expectedStatus) => {
  const {permissions} = createFixture({
    requestMultiple: async () => ({coarse: 'granted', fine: 'denied'}),
  });

  expect(await permissions.request(name)).toBe(expectedStatus);
});

test('learns that a permission is blocked only by requesting it', async () => {
  const {permissions} = createFixture({
    check: async () => 'denied',
    request: async () => 'blocked',
  });

  expect(await permissions.getStatus('camera')).toBe('denied');
  expect(await permissions.request('camera')).toBe('blocked');
});

test('grants background location below API level 29', async () => {
  const {permissions} = createFixture({
    apiLevel: 28,
    check: async () => 'unavailable',
  });

  expect(await permissions.getStatus('backgroundLocation')).toBe('granted');
});

test('reads the status from the notifications response', async () => {
  const {permissions} = createFixture({
    requestNotifications: async () => ({status: 'denied', settings: {}}),
  });

  expect(await permissions.request('notifications')).toBe('denied');
});

test.each([
  ['locationServices', 'granted'],
  ['unrestrictedBattery', 'blocked'],
])('reads the %s setting as %s', async (name, expectedStatus) => {
  const {permissions} = createFixture();

  expect(await permissions.getStatus(name)).toBe(expectedStatus);
});

test("opens the system's location settings", async () => {
  const {Linking, permissions} = createFixture();

  await permissions.openSettings('location');

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

test("opens the app's settings on a phone without a battery page", async () => {
  const {Linking, Permissions, permissions} = createFixture();
  Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

  await permissions.openSettings('battery');

  expect(Permissions.openSettings).toHaveBeenCalledWith('application');
});
