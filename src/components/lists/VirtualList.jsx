import {FlatList} from 'react-native';

// The screen heights of rows that stay mounted. The default of 21 is over 200 rows.
const WINDOW_SIZE = 7;

const SEARCH_RESULT_PROPS = {
  // The rows that fit between a search field and the keyboard.
  initialNumToRender: 6,
  // The next keystroke waits for the batch that is rendering.
  maxToRenderPerBatch: 3,
};

/**
 * A FlatList that skips the cells of unchanged items, if `renderItem` is memoized.
 *
 * @param {object} props Also accepts the props of FlatList.
 * @param {string} [props.searchText] The text of a search field outside the list.
 *   Each value mounts a new list, which starts at the top with only its first rows.
 */
export function VirtualList({searchText, ...listProps}) {
  return (
    <FlatList
      key={searchText}
      windowSize={WINDOW_SIZE}
      strictMode
      keyboardShouldPersistTaps="handled"
      {...(searchText && SEARCH_RESULT_PROPS)}
      {...listProps}
    />
  );
}
