import {StyleSheet} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {Icon} from '../text/Icon';
import {Touchable} from './Touchable';

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  color,
  size = 24,
  style,
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled}
      accessibilityLabel={label}
      style={[styles.button, isDisabled && styles.disabled, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const createStyles = ({sizes}) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: sizes.touchTarget / 2,
    },
    disabled: {opacity: 0.35},
  });
