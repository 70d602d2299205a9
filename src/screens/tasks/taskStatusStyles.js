export const TASK_STATUS_STYLES = {
  todo: {icon: 'clipboard-text-outline', tone: 'accent'},
  inProgress: {icon: 'progress-clock', tone: 'info'},
  done: {icon: 'check', tone: 'success'},
  cancelled: {icon: 'cancel', tone: 'neutral'},
};

export const OVERDUE_STYLE = {icon: 'clock-alert-outline', tone: 'error'};
