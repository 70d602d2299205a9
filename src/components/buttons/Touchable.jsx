import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

/** A container with press feedback, or a plain view when it has no `onPress`. */
export function Touchable({
  onPress,
  isDisabled,
  role = 'button',
  accessibilityLabel,
  style,
  children,
  ...pressableProps
}) {
  if (!onPress) {
    return <View style={style}>{children}</View>;
  }
  return (
    <TouchableRipple
      borderless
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
