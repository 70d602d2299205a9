import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';
import {ChoiceChip} from './ChoiceChip';

export function FilterChips({options, value, onChange}) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}>
      {options.map(option => (
        <ChoiceChip
          key={String(option.value)}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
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
