import {FlatList} from 'react-native';

// The screen heights of rows that stay mounted. The default of 21 is over 200 rows.
const WINDOW_SIZE = 7;

/** A FlatList that skips the cells of unchanged items, if `renderItem` is memoized. */
export function VirtualList(listProps) {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      strictMode
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
