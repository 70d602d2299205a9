import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

const BAR_HEIGHT = 8;

/** One row of a horizontal bar chart. `ratio`, from 0 to 1, is the bar's length. */
export function BarRow({label, detail, value, ratio, tone}) {
  const {tones} = useAppTheme();
  return (
    <Column gap="xs">
      <Row align="flex-end" rowGap="xs" isWrapping>
        <AppText variant="label" style={styles.label}>
          {label}
          <AppText variant="detail" color="textSecondary">
            {` · ${detail}`}
          </AppText>
        </AppText>
        <AppText variant="label">{value}</AppText>
      </Row>
      <View style={[styles.bar, {backgroundColor: tones.neutral.background}]}>
        {ratio > 0 && (
          <View
            style={[
              styles.bar,
              {width: `${ratio * 100}%`, backgroundColor: tones[tone].chart},
            ]}
          />
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: {flexGrow: 1, flexBasis: '50%'},
  bar: {minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2},
});
