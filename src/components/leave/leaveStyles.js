export const LEAVE_STYLE = {icon: 'beach', tone: 'accent'};

export const LEAVE_STATUS_STYLES = {
  pending: {icon: 'clock-outline', tone: 'warning'},
  approved: {icon: 'check', tone: 'success'},
  rejected: {icon: 'close', tone: 'error'},
  cancelled: {icon: 'cancel', tone: 'neutral'},
};
