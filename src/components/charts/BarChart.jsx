import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useStyles} from '../../hooks/useStyles';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 2;
export const MAX_LABELLED_BAR_COUNT = 7;

/**
 * Labels each bar where there is room, and otherwise the highest value and the
 * two ends of the axis. A negative value extends below the baseline.
 *
 * @param {object} props
 * @param {Array<{value: number, label: string, description: string, isHighlighted: boolean}>} props.bars
 *   `description` is for screen readers, and unique.
 * @param {(value: number) => string} props.formatValue
 */
export function BarChart({bars, formatValue}) {
  const {t} = useTranslation('reports');
  const styles = useStyles(createStyles);
  const isDense = useHasLargeText() || bars.length > MAX_LABELLED_BAR_COUNT;
  const values = bars.map(bar => bar.value);
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(0, ...values);
  const scale = PLOT_HEIGHT / (maxValue - minValue || 1);

  const renderBar = ({value, label, description, isHighlighted}) => (
    <View
      key={description}
      accessible
      role="img"
      aria-label={description}
      style={styles.column}>
      {!isDense && <ChartLabel text={value === 0 ? '–' : formatValue(value)} />}
      <View
        style={[
          styles.bar,
          isHighlighted && styles.highlightedBar,
          value < 0 && styles.negativeBar,
          {
            height: Math.max(Math.abs(value) * scale, MIN_BAR_HEIGHT),
            marginBottom: (Math.min(value, 0) - minValue) * scale,
          },
        ]}
      />
      {!isDense && <ChartLabel text={label} />}
    </View>
  );

  return (
    <Column gap="xs">
      {isDense && (
        <ChartLabel text={t('highestValue', {value: formatValue(maxValue)})} />
      )}
      <View style={[styles.plot, isDense && styles.densePlot]}>
        {bars.map(renderBar)}
      </View>
      {isDense && (
        <Row justify="space-between" isWrapping>
          <ChartLabel text={bars[0].label} />
          <ChartLabel text={bars[bars.length - 1].label} />
        </Row>
      )}
    </Column>
  );
}

function ChartLabel({text}) {
  return (
    <AppText
      variant="detail"
      color="textSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit>
      {text}
    </AppText>
  );
}

const createStyles = ({colors, spacing, tones}) =>
  StyleSheet.create({
    plot: {flexDirection: 'row', alignItems: 'flex-end'},
    densePlot: {borderTopWidth: 1, borderTopColor: colors.divider},
    column: {flex: 1, alignItems: 'center', gap: spacing.xs},
    bar: {
      width: '74%',
      maxWidth: 56,
      borderRadius: spacing.xs,
      backgroundColor: tones.info.chart,
      opacity: 0.5,
    },
    highlightedBar: {backgroundColor: colors.link, opacity: 1},
    negativeBar: {backgroundColor: tones.error.chart},
  });
