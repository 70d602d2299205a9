/** As on Android, the service cannot start without the location permission. */
export function createFakeBackgroundService({permissions}) {
  const listeners = new Set();
  let notification = null;
  let isStartAllowed = true;

  function setNotification(nextNotification) {
    notification = nextNotification;
    listeners.forEach(listener => listener());
  }

  permissions.subscribe(() => {
    if (permissions.getStatuses().location !== 'granted') {
      setNotification(null);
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
      setNotification({title, description});
    },
    async stop() {
      setNotification(null);
    },

    getNotification: () => notification,
    /** Android 12+ refuses a start while the app is in the background. */
    setStartAllowed(isAllowed) {
      isStartAllowed = isAllowed;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
