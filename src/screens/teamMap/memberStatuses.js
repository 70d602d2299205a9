/** `tone` colours a member's marker and avatar, and `chipTone` their status. */
export const MEMBER_STATUS_TONES = {
  stale: {tone: 'neutral', chipTone: 'error'},
  inVisit: {tone: 'info', chipTone: 'info'},
  onDuty: {tone: 'success', chipTone: 'success'},
  offDuty: {tone: 'neutral', chipTone: 'neutral'},
  onLeave: {tone: 'neutral', chipTone: 'accent'},
  invited: {tone: 'neutral', chipTone: 'warning'},
  outdated: {tone: 'neutral', chipTone: 'neutral'},
};
