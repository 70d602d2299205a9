export const ORDER_TYPE_STYLES = {
  adhoc: {icon: 'cart-outline', tone: 'warning'},
  allocation: {icon: 'cart-arrow-down', tone: 'accent'},
  breakage: {icon: 'glass-fragile', tone: 'error'},
  closing: {icon: 'clipboard-list-outline', tone: 'info'},
};

export const ORDER_STATUS_STYLES = {
  draft: {icon: 'pencil-outline', tone: 'neutral'},
  assigned: {icon: 'account-arrow-right-outline', tone: 'warning'},
  submitted: {icon: 'send-outline', tone: 'info'},
  acknowledged: {icon: 'check', tone: 'success'},
  cancelled: {icon: 'close', tone: 'error'},
};
