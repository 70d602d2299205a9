import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {SearchField} from '../filters/SearchField';
import {useSearchPreview} from '../lists/useSearchPreview';
import {VirtualList} from '../lists/VirtualList';

/** A search field above a list, in a sheet with `layout="fill"`. Also accepts the props of FlatList. */
export function SheetList({
  query,
  onQueryChange,
  searchPlaceholder,
  isSearchable = true,
  data,
  ListFooterComponent,
  ...listProps
}) {
  const preview = useSearchPreview(data, query);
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
        {...preview.listProps}
        data={preview.visibleResults}
        ListFooterComponent={preview.isTruncated ? null : ListFooterComponent}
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
