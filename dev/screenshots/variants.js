const THEMES = ['light', 'dark'];
const LANGUAGES = ['en', 'es'];
const SIZES = ['390x844', '320x568'];

export const VARIANTS = LANGUAGES.flatMap(language =>
  SIZES.flatMap(size =>
    THEMES.map(theme => ({
      name: `${theme}-${language}-${size}`,
      appearance: {language, size, theme},
    })),
  ),
);
