import {ChipScroller} from './ChipScroller';
import {ChoiceChip} from './ChoiceChip';

export function FilterChips({options, value, onChange}) {
  return (
    <ChipScroller role="radiogroup">
      {options.map(option => (
        <ChoiceChip
          key={String(option.value)}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}
