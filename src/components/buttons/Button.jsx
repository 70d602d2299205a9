import {ActivityIndicator, StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useStyles} from '../../hooks/useStyles';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'link',
  text: 'link',
  danger: 'onPrimary',
  dangerOutline: 'error',
  inverse: 'primary',
  inverseOutline: 'onPrimary',
};

/** Unlike Paper's Button, it wraps its label, so large text is never cut off. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const {colors, getColor} = useAppTheme();
  const styles = useStyles(createStyles);
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      rippleColor={color === 'onPrimary' ? colors.onPrimaryMuted : undefined}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}>
      {isLoading && <ActivityIndicator color={getColor(color)} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText
        variant={isCompact ? 'labelStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({colors, radii, sizes, spacing, tones}) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    compact: {minHeight: sizes.touchTarget},
    label: {flexShrink: 1},
    primary: {backgroundColor: colors.primary},
    outline: {borderWidth: 1, borderColor: colors.link},
    danger: {backgroundColor: tones.error.fill},
    dangerOutline: {borderWidth: 1, borderColor: tones.error.foreground},
    inverse: {backgroundColor: colors.onPrimary},
    inverseOutline: {borderWidth: 1, borderColor: colors.onPrimary},
    disabled: {
      backgroundColor: tones.neutral.background,
      borderColor: tones.neutral.background,
    },
  });
