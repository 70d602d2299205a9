/** How each status of `getDutyState` is drawn. */
export const DUTY_STATUS_STYLES = {
  notStarted: {icon: 'clock-outline', tone: 'neutral'},
  outsideWorkHours: {icon: 'weather-night', tone: 'neutral'},
  onDuty: {icon: 'map-marker-radius-outline', tone: 'success'},
  ended: {icon: 'check', tone: 'info'},
  autoEnded: {icon: 'timer-off-outline', tone: 'warning'},
};
