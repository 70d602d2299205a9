import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';

/** A row of chips that scrolls from edge to edge of the screen. */
export function ChipScroller({role, children}) {
  return (
    <ScrollView
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
