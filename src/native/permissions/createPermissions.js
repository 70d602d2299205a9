// The library's other statuses (`blocked`, `unavailable`) cannot be requested.
function normalizeStatus(status) {
  return status === 'granted' || status === 'denied' ? status : 'blocked';
}

/** The handler of a permission that the platform does not require. */
export const grantedHandler = {
  getStatus: async () => 'granted',
  request: async () => 'granted',
};

export function createPromptHandler(Permissions, permission) {
  return {
    getStatus: () => Permissions.check(permission),
    request: () => Permissions.request(permission),
  };
}

/** The handler of a system setting, which has no prompt. */
export function createSettingHandler(isSettingEnabled) {
  const getStatus = async () =>
    (await isSettingEnabled()) ? 'granted' : 'blocked';
  return {getStatus, request: getStatus};
}

/** @returns {import('../adapterTypes').Permissions} */
export function createPermissions(handlersByName, openSettings) {
  return {
    getStatus: name => handlersByName[name].getStatus().then(normalizeStatus),
    request: name => handlersByName[name].request().then(normalizeStatus),
    openSettings,
  };
}
