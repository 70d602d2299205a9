import {MINUTE_MS, SECOND_MS} from '../domain/time';
import {skipRepeatedValues} from './skipRepeatedValues';

// A probe can cost a TLS handshake of about 5 KB, so the default of one a minute
// would exceed all of the app's other traffic. A network change also probes, and
// a failed sync reveals an unreachable server in between.
const ONLINE_PROBE_INTERVAL_MS = 60 * MINUTE_MS;
const OFFLINE_PROBE_INTERVAL_MS = 30 * SECOND_MS;

/** @returns {import('./adapterTypes').Observable<boolean | null>} */
export function createConnectivity(NetInfo, apiBaseUrl) {
  // configure discards existing subscriptions, so it must precede them.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      const notifyListener = skipRepeatedValues(listener);
      return NetInfo.addEventListener(state =>
        notifyListener(state.isInternetReachable ?? null),
      );
    },
  };
}
