import {useLayoutEffect, useMemo, useRef} from 'react';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 300;
// The rows that fit between a search field and the keyboard.
const PREVIEW_ROW_COUNT = 6;
// The next keystroke waits for the batch that is rendering.
const RESULT_BATCH_SIZE = 3;

/**
 * Truncates `results` to their first rows until typing pauses, so that a
 * keystroke renders no row under the keyboard. Typing scrolls the list that has
 * `listProps` to its top.
 */
export function useSearchPreview(results, searchText) {
  const listRef = useRef(null);
  // A search can be cleared with the keyboard closed, where six rows leave a gap.
  const delayMs = searchText ? DEBOUNCE_DELAY_MS : 0;
  // Compared by identity, because deleting a character can restore the debounced text.
  const edit = useMemo(() => ({searchText}), [searchText]);
  const isTyping = useDebouncedValue(edit, delayMs) !== edit;
  const isTruncated = isTyping && results.length > PREVIEW_ROW_COUNT;
  const visibleResults = useMemo(
    () => (isTruncated ? results.slice(0, PREVIEW_ROW_COUNT) : results),
    [isTruncated, results],
  );

  useLayoutEffect(() => {
    if (isTyping) {
      listRef.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [isTyping]);

  return {
    visibleResults,
    isTruncated,
    listProps: {
      ref: listRef,
      maxToRenderPerBatch: searchText ? RESULT_BATCH_SIZE : undefined,
    },
  };
}
