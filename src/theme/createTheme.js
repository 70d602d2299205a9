import {configureFonts, DefaultTheme} from 'react-native-paper';
import {DARK_PALETTE, LIGHT_PALETTE} from './colors';
import {radii, shadows, sizes, spacing} from './metrics';
import {FONT_FAMILIES, typography} from './typography';

const paperFonts = configureFonts({
  config: {
    fontFamily: FONT_FAMILIES.medium,
    fontWeight: '400',
    letterSpacing: 0,
  },
});

/** Creates the one theme that both Paper's components and the app's read. */
export function createTheme({isDark, isMotionReduced}) {
  const {colors, tones} = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const inversePalette = isDark ? LIGHT_PALETTE : DARK_PALETTE;

  return {
    // Importing MD3DarkTheme would load all of Paper, as its Babel plugin cannot resolve that name.
    ...DefaultTheme,
    dark: isDark,
    fonts: paperFonts,
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.divider,
      inverseSurface: inversePalette.tones.neutral.background,
      inverseOnSurface: inversePalette.colors.text,
      inversePrimary: inversePalette.tones.info.foreground,
    },
    /** Resolves a tone or a key of `colors` to a colour for text or an icon. */
    getColor: name => tones[name]?.foreground ?? colors[name],
    isDark,
    isMotionReduced,
    radii,
    shadows,
    sizes,
    spacing,
    tones,
    typography,
  };
}
