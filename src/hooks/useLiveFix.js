import {useEffect, useState} from 'react';
import {useSession} from '../providers/SessionProvider';
import {useIsScreenActive} from './useIsScreenActive';

const INITIAL_STATE = {fix: null, status: 'locating'};

/**
 * Watches the position while the screen is active. `fix` is at most 60 s old
 * and is null unless `status` is `ready`.
 *
 * @returns {{fix: import('../native/adapterTypes').Fix | null, status: 'ready' | 'locating' | 'noSignal' | 'locationOff' | 'permissionDenied', retry: () => void}}
 */
export function useLiveFix({isEnabled = true} = {}) {
  const {locationWatch} = useSession();
  const shouldWatch = useIsScreenActive() && isEnabled;
  // On duty the watch already has a fix, which saves a second render.
  const [state, setState] = useState(
    shouldWatch ? locationWatch.getState : INITIAL_STATE,
  );

  useEffect(() => {
    if (!shouldWatch) {
      return undefined;
    }
    const unsubscribe = locationWatch.subscribe(setState);
    setState(locationWatch.getState());
    return () => {
      unsubscribe();
      setState(INITIAL_STATE);
    };
  }, [locationWatch, shouldWatch]);

  return {...state, retry: locationWatch.restartWatch};
}
