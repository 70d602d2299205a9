import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';

/** A label and its value, in a ListCard. A long value wraps under the label. */
export function DetailRow({label, value, onPress}) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AppText color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <AppText
        variant="label"
        color={onPress ? 'link' : 'text'}
        selectable={!onPress}
        style={styles.text}>
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {maxWidth: '100%'},
});
