export const POINT_FLAG_STYLES = {
  mocked: {icon: 'map-marker-alert-outline', tone: 'error'},
  lowAccuracy: {icon: 'crosshairs-question', tone: 'warning'},
  impossibleJump: {icon: 'speedometer', tone: 'warning'},
};
