/** The icon and tone of each result of `selectSyncProblem`. */
export const SYNC_PROBLEM_STYLES = {
  offline: {icon: 'cloud-off-outline', tone: 'neutral'},
  unreachable: {icon: 'cloud-alert-outline', tone: 'warning'},
  serverError: {icon: 'cloud-alert-outline', tone: 'warning'},
  photosDelayed: {icon: 'cloud-alert-outline', tone: 'warning'},
  storageFailed: {icon: 'database-alert-outline', tone: 'error'},
};
