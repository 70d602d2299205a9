import {useContext} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useStyles} from '../../hooks/useStyles';
import {MaxFontScaleContext} from '../text/AppText';

/** A themed TextInput that fills the box its parent draws. */
export function BaseInput({style, ...inputProps}) {
  const {colors, isDark} = useAppTheme();
  const styles = useStyles(createStyles);
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.link}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const createStyles = ({colors, sizes, spacing, typography}) =>
  StyleSheet.create({
    // No lineHeight: iOS misaligns a single-line input that has one.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.controlContent,
      padding: spacing.md,
      color: colors.text,
      fontFamily: typography.input.fontFamily,
      fontSize: typography.input.fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
