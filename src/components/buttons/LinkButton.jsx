import {StyleSheet} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {AppText} from '../text/AppText';
import {Touchable} from './Touchable';

export function LinkButton({
  label,
  onPress,
  color = 'link',
  isUnderlined = false,
  accessibilityLabel,
  style,
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      style={[styles.link, style]}>
      <AppText
        variant="link"
        color={color}
        align="center"
        style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({radii, sizes, spacing}) =>
  StyleSheet.create({
    // The negative margins give a full touch target in the space of the text.
    link: {
      minWidth: sizes.touchTarget,
      marginHorizontal: -spacing.sm,
      marginVertical: -spacing.md,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.md,
      borderRadius: radii.chip,
    },
    underlined: {textDecorationLine: 'underline'},
  });
