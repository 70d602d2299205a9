import {StyleSheet} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {Touchable} from '../buttons/Touchable';

/** The outlined box of every input. Also accepts the props of Touchable. */
export function InputBox({
  isFocused,
  isInvalid,
  isReadOnly,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isReadOnly && styles.readOnly,
      ]}
      {...touchableProps}
    />
  );
}

const createStyles = ({colors, radii, sizes, tones}) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.control,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
      backgroundColor: colors.card,
    },
    focused: {
      borderColor: colors.link,
      outlineColor: colors.link,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: {
      borderColor: tones.error.foreground,
      outlineColor: tones.error.foreground,
    },
    readOnly: {
      borderColor: colors.divider,
      backgroundColor: tones.neutral.background,
    },
  });
