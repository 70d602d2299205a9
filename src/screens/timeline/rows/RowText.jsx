import {StyleSheet, View} from 'react-native';
import {AppText, Row, StatusChipRow} from '../../../components';
import {spacing} from '../../../theme/metrics';

/**
 * @param {object} props
 * @param {string | false} props.time Leads the subtitle when the row has no time column.
 * @param {string | Array<string | false | null>} [props.subtitle] An array is joined.
 * @param {Array<object | false>} [props.chips] The props of StatusChips.
 */
export function RowText({
  time,
  title,
  subtitle,
  value,
  chips,
  isPending,
  isExpanded,
}) {
  const collapsedLineCount = time ? 2 : 1;
  const subtitleText = [time, subtitle].flat().filter(Boolean).join(' · ');
  return (
    <View style={styles.text}>
      <Row rowGap="none" justify="space-between" isWrapping>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {value && <AppText variant="label">{value}</AppText>}
      </Row>
      {Boolean(subtitleText) && (
        <AppText
          variant="detail"
          color="textSecondary"
          numberOfLines={isExpanded ? undefined : collapsedLineCount}>
          {subtitleText}
        </AppText>
      )}
      <StatusChipRow chips={chips} isPending={isPending} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, alignSelf: 'center', marginLeft: spacing.md},
  title: {flexShrink: 1},
});
