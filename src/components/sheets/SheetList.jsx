import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {SearchField} from '../filters/SearchField';
import {VirtualList} from '../lists/VirtualList';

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
      <VirtualList
        searchText={query}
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
