import {createObservableValue} from './createObservableValue';

/** As on Android, the service cannot start without the location permission. */
export function createFakeBackgroundService({permissions}) {
  const notification = createObservableValue(null);
  let isStartAllowed = true;

  permissions.subscribe(({location}) => {
    if (location !== 'granted') {
      notification.setValue(null);
    }
  });

  return {
    async start({title, description}) {
      if (permissions.getStatuses().location !== 'granted') {
        throw new Error('SecurityException: location permission is missing');
      }
      if (!isStartAllowed) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      notification.setValue({title, description});
    },
    async stop() {
      notification.setValue(null);
    },

    getNotification: notification.getValue,
    subscribe: notification.subscribe,
    /** Android 12+ refuses a start while the app is in the background. */
    setStartAllowed(isAllowed) {
      isStartAllowed = isAllowed;
    },
  };
}
