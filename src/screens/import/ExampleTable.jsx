import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {useStyles} from '../../hooks/useStyles';

/** A picture of a spreadsheet, whose text does not scale. The first of `rows` is its header. */
export function ExampleTable({rows: [headers, ...rows]}) {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.table}>
      {headers.map((header, columnIndex) => (
        <View key={header} style={styles.column}>
          <AppText
            variant="chip"
            color="success"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.cell, styles.header]}>
            {header}
          </AppText>
          {rows.map(row => (
            <AppText
              key={row[0]}
              variant="detail"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.cell}>
              {row[columnIndex]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

// The table's background shows through the gaps as grid lines.
const createStyles = ({colors, radii, spacing, tones}) =>
  StyleSheet.create({
    table: {
      flexDirection: 'row',
      gap: 1,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radii.chip,
      backgroundColor: colors.divider,
    },
    column: {flexGrow: 1, flexShrink: 1, gap: 1},
    cell: {padding: spacing.sm, backgroundColor: colors.card},
    header: {backgroundColor: tones.success.background},
  });
