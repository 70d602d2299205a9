import {useSyncExternalStore} from 'react';

/** Subscribes to an object with `getState` and `subscribe`. */
export function useObservable({subscribe, getState}) {
  return useSyncExternalStore(subscribe, getState);
}
