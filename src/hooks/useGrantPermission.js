import {useAdapters} from '../providers/ApplicationProvider';

const SETTINGS_PAGES = {
  locationServices: 'location',
  notifications: 'notifications',
  unrestrictedBattery: 'battery',
};

/**
 * Returns a function that prompts for a permission, or opens its settings page
 * when the system shows no prompt.
 */
export function useGrantPermission() {
  const {permissions} = useAdapters();

  return async function grantPermission(name) {
    if ((await permissions.request(name)) === 'blocked') {
      await permissions.openSettings(SETTINGS_PAGES[name] ?? 'app');
    }
  };
}
