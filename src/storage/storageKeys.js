import {TRACKING_CHECKPOINT_KEY} from '../constants/entities';

// A change to a key or to a value's shape needs a new version, and a migration
// of the queue and the photo records.
const FORMAT_VERSION = 'v1';

export const DEVICE_ID_KEY = `${FORMAT_VERSION}/deviceId`;
export const PREFERENCES_KEY = `${FORMAT_VERSION}/preferences`;
export const ACCOUNT_KEY = `${FORMAT_VERSION}/account`;
export const REPLICA_POINTER_KEY = `${FORMAT_VERSION}/replicaPointer`;

const USERS_PREFIX = `${FORMAT_VERSION}/users/`;

export function getUserPrefixes(userId) {
  const userPrefix = `${USERS_PREFIX}${userId}/`;
  return {
    userPrefix,
    queuePrefix: `${userPrefix}queue/`,
    localPrefix: `${userPrefix}local/`,
    replicasPrefix: `${userPrefix}replicas/`,
  };
}

/**
 * A user's unsent work waits for their next sign-in. So does the checkpoint,
 * without which the tracker would report the day so far as a gap.
 */
export function isRemovedAtSignOut(key) {
  return (
    key.startsWith(USERS_PREFIX) &&
    !key.includes('/queue/') &&
    !key.includes('/local/localPhoto/') &&
    !key.endsWith(`/local/userValue/${TRACKING_CHECKPOINT_KEY}`)
  );
}
