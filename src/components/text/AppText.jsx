import {Text} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';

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
  return (
    <Text
      style={[
        typography[variant],
        {color: getColor(color), textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
