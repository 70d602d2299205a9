import {StyleSheet} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {CountBadge} from '../badges/CountBadge';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

export function ChoiceChip({
  label,
  count,
  isSelected,
  onPress,
  role = 'radio',
  hasMenu = false,
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-checked={hasMenu ? undefined : isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.touchTarget}>
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, isSelected && styles.selectedChip]}>
        {isSelected && <Icon name="check" size={16} color="info" />}
        <AppText variant="link" color={isSelected ? 'info' : 'textSecondary'}>
          {label}
        </AppText>
        <CountBadge count={count} tone={isSelected ? 'info' : 'neutral'} />
        {hasMenu && (
          <Icon
            name="chevron-down"
            size={16}
            color={isSelected ? 'info' : 'textSecondary'}
          />
        )}
      </Row>
    </Touchable>
  );
}

const createStyles = ({colors, radii, sizes, spacing, tones}) =>
  StyleSheet.create({
    touchTarget: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
    },
    chip: {
      flexGrow: 1,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radii.control,
      backgroundColor: colors.card,
    },
    selectedChip: {
      borderColor: colors.link,
      backgroundColor: tones.info.background,
    },
  });
