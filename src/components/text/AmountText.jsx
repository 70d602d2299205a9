import {StyleSheet} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from './AppText';

/** An amount of money, struck through when `isVoid`. Also accepts the props of AppText. */
export function AmountText({
  amount,
  isVoid = false,
  variant = 'label',
  ...textProps
}) {
  const {formatMoney} = useFormatters();
  return (
    <AppText
      variant={variant}

      color={isVoid ? 'textSecondary' : 'text'}
      style={isVoid && styles.void}
      {...textProps}>
      {formatMoney(amount)}
    </AppText>
  );
}

const styles = StyleSheet.create({void: {textDecorationLine: 'line-through'}});
