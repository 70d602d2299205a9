const DEFAULT_STATUSES = {
  camera: 'granted',
  location: 'granted',
  backgroundLocation: 'granted',
  preciseLocation: 'granted',
  notifications: 'granted',
  unrestrictedBattery: 'granted',
  locationServices: 'granted',
};

// These are system settings without a prompt, so a request never grants them.
const SETTINGS_ONLY_ANSWERS = {
  unrestrictedBattery: 'blocked',
  locationServices: 'blocked',
};

/**
 * Requesting a `denied` permission changes it to its entry in `answers`, or
 * else to `granted`. A `blocked` permission shows no prompt.
 */
export function createFakePermissions({statuses, answers} = {}) {
  let statusesByName = {...DEFAULT_STATUSES, ...statuses};
  const answersByName = {...SETTINGS_ONLY_ANSWERS, ...answers};
  const listeners = new Set();
  const openedSettings = [];

  function setStatus(name, status) {
    statusesByName = {...statusesByName, [name]: status};
    listeners.forEach(listener => listener());
  }

  return {
    async getStatus(name) {
      return statusesByName[name];
    },
    async request(name) {
      if (statusesByName[name] === 'denied') {
        setStatus(name, answersByName[name] ?? 'granted');
      }
      return statusesByName[name];
    },
    async openSettings(page) {
      openedSettings.push(page);
    },

    openedSettings,
    setStatus,
    getStatuses: () => statusesByName,
    setAnswer(name, status) {
      answersByName[name] = status;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
