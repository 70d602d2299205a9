import {skipRepeatedValues} from './skipRepeatedValues';

/** @returns {import('./adapterTypes').Observable<boolean>} */
export function createAppState(AppState) {
  return {
    subscribe(listener) {
      const notifyListener = skipRepeatedValues(listener);
      // iOS reports `inactive` while the app is visible under a system dialog.
      const handleChange = state => notifyListener(state !== 'background');
      const subscription = AppState.addEventListener('change', handleChange);
      handleChange(AppState.currentState);
      return () => subscription.remove();
    },
  };
}
