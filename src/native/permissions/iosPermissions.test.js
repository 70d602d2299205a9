import {createIosPermissions} from './iosPermissions';

function createPermissions({
  accuracy = 'full',
  isLocationEnabled = true,
  ...overrides
} = {}) {
  const statuses = {whenInUse: 'granted', ...overrides};
  async function getAccuracy() {
    if (statuses.whenInUse !== 'granted') {
      throw new Error("Location permission hasn't been requested first");
    }
    return accuracy;
  }
  const Permissions = {
    PERMISSIONS: {
      IOS: {
        CAMERA: 'camera',
        LOCATION_ALWAYS: 'always',
        LOCATION_WHEN_IN_USE: 'whenInUse',
      },
    },
    check: async permission => statuses[permission],
    checkLocationAccuracy: getAccuracy,
    requestLocationAccuracy: getAccuracy,
  };
  const DeviceSettings = {isLocationEnabled: async () => isLocationEnabled};
  return createIosPermissions({Permissions, DeviceSettings});
}

test('distinguishes background from foreground location', async () => {
  const permissions = createPermissions({always: 'blocked'});

  expect(await permissions.getStatus('location')).toBe('granted');
  expect(await permissions.getStatus('backgroundLocation')).toBe('blocked');
});

test.each([
  ['full', 'granted'],
  ['reduced', 'denied'],
])('reports %s accuracy as %s', async (accuracy, expectedStatus) => {
  const permissions = createPermissions({accuracy});

  expect(await permissions.getStatus('preciseLocation')).toBe(expectedStatus);
});

test('reports a refused accuracy request as blocked', async () => {
  const permissions = createPermissions({accuracy: 'reduced'});

  expect(await permissions.request('preciseLocation')).toBe('blocked');
});

test('reports precise location as denied before location is granted', async () => {
  const permissions = createPermissions({whenInUse: 'denied'});

  expect(await permissions.getStatus('preciseLocation')).toBe('denied');
});

test('reports an unavailable permission as blocked', async () => {
  const permissions = createPermissions({camera: 'unavailable'});

  expect(await permissions.getStatus('camera')).toBe('blocked');
});

test('reports switched-off Location Services as blocked', async () => {
  const permissions = createPermissions({isLocationEnabled: false});

  expect(await permissions.getStatus('locationServices')).toBe('blocked');
});

test.each(['notifications', 'unrestrictedBattery'])(
  'grants %s without a prompt',
  async name => {
    expect(await createPermissions().request(name)).toBe('granted');
  },
);
