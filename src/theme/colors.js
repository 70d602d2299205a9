/** Solid colours under white text, the same in both themes. */
const FILLS = {
  info: '#006EC2',
  success: '#0B7A4B',
  warning: '#B26200',
  error: '#B42318',
  accent: '#5B45C2',
  neutral: '#6B6D78',
};

/** Brighter colours for bars and illustrations, which carry no text. */
const CHART_COLORS = {
  info: '#3D97DD',
  success: '#1E9E66',
  warning: '#F79E42',
  error: '#E5584D',
  accent: '#9F8CF0',
  neutral: '#8B8D97',
};

function createTones(tints) {
  return Object.fromEntries(
    Object.entries(tints).map(([tone, tint]) => [
      tone,
      {...tint, fill: FILLS[tone], chart: CHART_COLORS[tone]},
    ]),
  );
}

export const LIGHT_PALETTE = {
  colors: {
    primary: '#006EC2',
    onPrimary: '#FFFFFF',
    onPrimaryMuted: 'rgba(255, 255, 255, 0.3)',
    link: '#006EC2',
    page: '#F1F2F3',
    card: '#FFFFFF',
    text: '#2E2929',
    textSecondary: '#5E5E5E',
    divider: '#E3E3ED',
    outline: '#8B8D97',
    scrim: 'rgba(4, 11, 17, 0.5)',
    pressed: 'rgba(46, 41, 41, 0.12)',
    mapCluster: '#2E2929',
  },
  tones: createTones({
    info: {foreground: '#005A9E', background: '#E0EFFB'},
    success: {foreground: '#0B6B43', background: '#DCF5E9'},
    warning: {foreground: '#8A4B00', background: '#FFEDD5'},
    error: {foreground: '#B42318', background: '#FEE4E2'},
    accent: {foreground: '#5B45C2', background: '#ECE8FD'},
    neutral: {foreground: '#5E5E5E', background: '#E4E6EA'},
  }),
};

export const DARK_PALETTE = {
  colors: {
    ...LIGHT_PALETTE.colors,
    link: '#6CB6FF',
    page: '#040B11',
    card: '#0D1B2A',
    text: '#EBEBF0',
    textSecondary: '#A4A4AD',
    divider: '#243447',
    scrim: 'rgba(0, 0, 0, 0.7)',
    pressed: 'rgba(235, 235, 240, 0.12)',
  },
  tones: createTones({
    info: {foreground: '#8CC6FF', background: '#0F3254'},
    success: {foreground: '#6FE0AE', background: '#0E3629'},
    warning: {foreground: '#FFC078', background: '#40290C'},
    error: {foreground: '#FF9C94', background: '#451A18'},
    accent: {foreground: '#C0B4FF', background: '#2A2356'},
    neutral: {foreground: '#B8BAC4', background: '#1E2C3C'},
  }),
};
