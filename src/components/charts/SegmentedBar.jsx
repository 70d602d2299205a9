import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {StatusChip} from '../badges/StatusChip';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';

const BAR_HEIGHT = 10;

/**
 * The parts of a whole, with a chip for each as the legend. Parts of zero are left out.
 *
 * @param {{segments: Array<{label: string, value: number, tone: string}>}} props
 */
export function SegmentedBar({segments}) {
  const {tones} = useAppTheme();
  const visibleSegments = segments.filter(({value}) => value > 0);
  if (visibleSegments.length === 0) {
    return null;
  }
  return (
    <Column>
      <Row gap="xs">
        {visibleSegments.map(({label, value, tone}) => (
          <View
            key={label}
            style={[
              styles.segment,
              {flexGrow: value, backgroundColor: tones[tone].chart},
            ]}
          />
        ))}
      </Row>
      <Row gap="xs" isWrapping>
        {visibleSegments.map(({label, tone}) => (
          <StatusChip key={label} label={label} tone={tone} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexBasis: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
  },
});
