import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';
import {Row} from '../layout/Row';
import {NotSyncedMark} from './NotSyncedMark';
import {StatusChip} from './StatusChip';

/**
 * The statuses under a row's text. Renders nothing without any.
 *
 * @param {object} props
 * @param {Array<object | false>} [props.chips] The props of StatusChips.
 * @param {boolean} [props.isPending] Marks the record as not synced.
 */
export function StatusChipRow({chips = [], isPending = false, style}) {
  const visibleChips = chips.filter(Boolean);
  if (visibleChips.length === 0 && !isPending) {
    return null;
  }
  return (
    <Row rowGap="xs" isWrapping style={[styles.row, style]}>
      {visibleChips.map(chip => (
        <StatusChip key={chip.label} {...chip} />
      ))}
      {isPending && <NotSyncedMark />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: spacing.xs},
});
