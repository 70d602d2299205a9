import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {radii, sizes, spacing} from '../../theme/metrics';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/** `isInverse` draws a white chip, for use on the primary colour. */
export function StatusChip({
  label,
  tone = 'neutral',
  icon,
  onPress,
  accessibilityLabel,
  isInverse = false,
}) {
  const {colors, tones} = useAppTheme();
  const backgroundColor = isInverse ? colors.onPrimary : tones[tone].background;
  const color = isInverse ? tones[tone].fill : tones[tone].foreground;

  return (
    <Touchable
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      style={[styles.frame, onPress && styles.touchTarget]}>
      <Row gap="xs" style={[styles.chip, {backgroundColor}]}>
        {icon && <Icon name={icon} size={14} style={{color}} />}
        <AppText variant="chip" style={[styles.label, {color}]}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  touchTarget: {minHeight: sizes.touchTarget, borderRadius: radii.chip},
  chip: {
    flexShrink: 1,
    minHeight: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  label: {flexShrink: 1},
});
