import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {createSearch} from '../../domain/search';
import {spacing} from '../../theme/metrics';
import {NoResultsState} from '../feedback/emptyStatePresets';
import {SearchField} from '../filters/SearchField';
import {ListCell} from '../lists/ListCell';
import {ListRow} from '../lists/ListRow';
import {Icon} from '../text/Icon';
import {BottomSheet} from './BottomSheet';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

const searchOptions = createSearch(option => [
  option.label,
  option.description,
]);

function OptionList({options, value, onSelect, isSearchable, emptyState}) {
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchOptions(options, query),
    [options, query],
  );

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
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        role="radiogroup"
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        ListEmptyComponent={query ? <NoResultsState /> : emptyState}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      />
    </>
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
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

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

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  options: {flexGrow: 1, paddingBottom: spacing.lg},
});
