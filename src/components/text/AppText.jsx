import {createContext, useContext} from 'react';
import {Text} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';

// These variants are already large, and at 200% a word would break across lines.
const MAX_FONT_SCALES = {display: 1.2, headline: 1.4, title: 1.5};

/** The default `maxFontSizeMultiplier` of the texts inside. */
export const MaxFontScaleContext = createContext(undefined);

/**
 * @param {object} props Also accepts the props of `Text`.
 * @param {keyof import('../../theme/typography').typography} [props.variant]
 * @param {string} [props.color] A tone or a key of the theme's colours.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const {typography, getColor} = useAppTheme();
  const maxFontScale =
    useContext(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        {color: getColor(color), textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
