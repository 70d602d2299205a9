import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';

/** Pads one row of a list, and divides it from the row above. */
export function ListCell({hasDivider, style, children}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.cell, style]}>
      {hasDivider && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    cell: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
    divider: {
      position: 'absolute',
      top: 0,
      left: spacing.lg,
      right: spacing.lg,
      height: 1,
      backgroundColor: colors.divider,
    },
  });
