import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {Button} from './Button';

/** A list's main action, for the `floatingAction` of a Screen. */
export function AddButton({label, onPress, icon = 'plus'}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.shadow}>
      <Button
        label={label}
        icon={icon}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const createStyles = ({radii, shadows, spacing}) =>
  StyleSheet.create({
    shadow: {borderRadius: radii.card, boxShadow: shadows.floating},
    button: {paddingRight: spacing.xl, borderRadius: radii.card},
  });
