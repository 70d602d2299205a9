export const DISPATCH_STATUS_STYLES = {
  planned: {icon: 'truck-outline', tone: 'warning'},
  inProgress: {icon: 'truck-fast-outline', tone: 'info'},
  completed: {icon: 'check', tone: 'success'},
  cancelled: {icon: 'cancel', tone: 'neutral'},
};

export const STOP_STATE_STYLES = {
  pending: {icon: 'truck-outline', tone: 'neutral'},
  arrived: {icon: 'map-marker-check-outline', tone: 'info'},
  delivered: {icon: 'truck-check-outline', tone: 'success'},
  skipped: {icon: 'debug-step-over', tone: 'warning'},
};
