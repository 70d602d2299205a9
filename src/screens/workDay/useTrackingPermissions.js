import {useCallback, useEffect, useState} from 'react';
import {SECOND_MS} from '../../domain/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useAdapters} from '../../providers/ApplicationProvider';

// Quick settings can switch location off without any event reaching the app.
const POLL_INTERVAL_MS = 5 * SECOND_MS;

const PERMISSION_NAMES = [
  'locationServices',
  'location',
  'preciseLocation',
  'backgroundLocation',
  'notifications',
  'unrestrictedBattery',
];

async function readStatuses(permissions) {
  const entries = await Promise.all(
    PERMISSION_NAMES.map(async name => [
      name,
      await permissions.getStatus(name),
    ]),
  );
  return Object.fromEntries(entries);
}

/**
 * Follows the permissions that tracking depends on. `statuses` maps each name
 * to its status, most important first, and is null until the first read.
 */
export function useTrackingPermissions() {
  const {crashReporter, permissions} = useAdapters();
  const isScreenActive = useIsScreenActive();
  const pollTimeMs = useCurrentTime(POLL_INTERVAL_MS);
  const [statuses, setStatuses] = useState(null);

  const refreshStatuses = useCallback(
    () =>
      readStatuses(permissions).then(setStatuses, crashReporter.reportError),
    [crashReporter, permissions],
  );

  useEffect(() => {
    if (isScreenActive) {
      refreshStatuses();
    }
  }, [isScreenActive, pollTimeMs, refreshStatuses]);

  return {statuses, refreshStatuses};
}
