import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useStyles} from '../../hooks/useStyles';
import {Icon} from '../text/Icon';
import {Button} from './Button';
import {Touchable} from './Touchable';

/** A list's main action, for the `floatingAction` of a Screen. */
export function AddButton({label, onPress, icon = 'plus'}) {
  const styles = useStyles(createStyles);
  // On a narrow screen, the label would cover most of a row.
  const isIconOnly = useIsNarrowScreen();
  return (
    <View style={styles.shadow}>
      {isIconOnly ? (
        <Touchable
          accessibilityLabel={label}
          onPress={onPress}
          style={styles.iconButton}>
          <Icon name={icon} size={28} color="onPrimary" />
        </Touchable>
      ) : (
        <Button
          label={label}
          icon={icon}
          onPress={onPress}
          style={styles.button}
        />
      )}
    </View>
  );
}

const createStyles = ({colors, radii, shadows, spacing}) =>
  StyleSheet.create({
    shadow: {borderRadius: radii.card, boxShadow: shadows.floating},
    iconButton: {
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.primary,
    },
    button: {paddingRight: spacing.xl, borderRadius: radii.card},
  });
