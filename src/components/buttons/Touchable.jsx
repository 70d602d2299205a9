import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {useAppTheme} from '../../hooks/useAppTheme';

/** A container with press feedback, or a plain view when it has no `onPress`. */
export function Touchable({
  onPress,
  isDisabled,
  role = 'button',
  accessibilityLabel,
  rippleColor,
  style,
  children,
  ...pressableProps
}) {
  const {colors} = useAppTheme();
  if (!onPress) {
    return <View style={style}>{children}</View>;
  }
  // Paper would derive each colour by parsing another one, at every render.
  const pressedColor = rippleColor ?? colors.pressed;
  return (
    <TouchableRipple
      borderless
      rippleColor={pressedColor}
      underlayColor={pressedColor}
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
      {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
