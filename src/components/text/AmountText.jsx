import {StyleSheet} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from './AppText';

// These variants are already large, and at 200% an amount would break across lines.
const MAX_FONT_SCALES = {display: 1.2, title: 1.5};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      color={isVoid ? 'textSecondary' : 'text'}
      style={isVoid && styles.void}
      {...textProps}>
      {formatMoney(amount)}
    </AppText>
  );
}

const styles = StyleSheet.create({void: {textDecorationLine: 'line-through'}});
