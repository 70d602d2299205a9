import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';

export function Row({
  gap = 'sm',
  rowGap = gap,
  justify,
  align = 'center',
  isWrapping = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        {
          columnGap: spacing[gap],
          rowGap: spacing[rowGap],
          justifyContent: justify,
          alignItems: align,
        },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
