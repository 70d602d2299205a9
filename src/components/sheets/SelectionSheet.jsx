import {useMemo, useState} from 'react';
import {MIN_SEARCHABLE_ROW_COUNT} from '../../constants/limits';
import {createSearch} from '../../domain/search';
import {NoResultsState} from '../feedback/emptyStatePresets';
import {ListCell} from '../lists/ListCell';
import {ListRow} from '../lists/ListRow';
import {Icon} from '../text/Icon';
import {BottomSheet} from './BottomSheet';
import {SheetList} from './SheetList';

const searchOptions = createSearch(option => [
  option.label,
  option.description,
]);

/** In a long list the selected option would otherwise be out of view. */
function moveSelectedFirst(options, value) {
  return [
    ...options.filter(option => option.value === value),
    ...options.filter(option => option.value !== value),
  ];
}

function OptionList({options, value, onSelect, isSearchable, emptyState}) {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => {
    const results = searchOptions(options, query);
    return isSearchable && !query ? moveSelectedFirst(results, value) : results;
  }, [options, value, isSearchable, query]);

  function renderOption({item: option, index}) {
    const isSelected = option.value === value;
    return (
      <ListCell hasDivider={index > 0}>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          leading={option.leading}
          title={option.label}
          subtitle={option.description}
          value={option.detail}
          trailing={isSelected && <Icon name="check-circle" color="link" />}
          onPress={() => onSelect(option.value)}
        />
      </ListCell>
    );
  }

  return (
    <SheetList
      query={query}
      onQueryChange={setQuery}
      isSearchable={isSearchable}
      role="radiogroup"
      data={matches}
      keyExtractor={option => String(option.value)}
      renderItem={renderOption}
      ListEmptyComponent={query ? <NoResultsState /> : emptyState}
    />
  );
}

/**
 * Picks one option, and closes.
 *
 * @param {object} props Also accepts the props of BottomSheet.
 * @param {Array<{value: any, label: string, description?: string, detail?: string, leading?: React.ReactNode}>} props.options
 */
export function SelectionSheet({
  options,
  value,
  onSelect,
  emptyState,
  onClose,
  ...sheetProps
}) {
  const isSearchable = options.length >= MIN_SEARCHABLE_ROW_COUNT;

  function selectValue(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet
      layout="fill"
      isFullHeight={isSearchable}
      onClose={onClose}
      {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        onSelect={selectValue}
        isSearchable={isSearchable}
        emptyState={emptyState}
      />
    </BottomSheet>
  );
}
