import {FlatList, StyleSheet, View} from 'react-native';
import {LIST_WINDOW_SIZE} from '../../constants/limits';
import {spacing} from '../../theme/metrics';
import {SearchField} from '../filters/SearchField';

/** A search field above a list, in a sheet with `layout="fill"`. Also accepts the props of FlatList. */
export function SheetList({
  query,
  onQueryChange,
  searchPlaceholder,
  isSearchable = true,
  ...listProps
}) {
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            value={query}
            onChangeText={onQueryChange}
            placeholder={searchPlaceholder}
          />
        </View>
      )}
      <FlatList
        // The key returns to the top and mounts only the first rows of each new result.
        key={query}
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  content: {flexGrow: 1, paddingBottom: spacing.lg},
});
