import {useCallback, useEffect, useRef, useState} from 'react';
import {useAdapters} from '../../providers/ApplicationProvider';

const RETRY_DELAY_MS = 100;

/**
 * Scrolls the list that has `listProps` to a row. A list can only scroll to a row
 * that it has measured, so a distant one is approached in steps.
 */
export function useRowScroll(rowCount) {
  const {clock} = useAdapters();
  const listRef = useRef(null);
  const [failure, setFailure] = useState(null);

  const scrollToRow = useCallback(index => {
    setFailure(null);
    listRef.current?.scrollToIndex({index});
  }, []);

  useEffect(() => {
    if (!failure || failure.index >= rowCount) {
      return undefined;
    }
    listRef.current?.scrollToIndex({
      index: failure.highestMeasuredFrameIndex,
      animated: false,
    });
    const timeoutId = clock.setTimeout(
      () => scrollToRow(failure.index),
      RETRY_DELAY_MS,
    );
    return () => clock.clearTimeout(timeoutId);
  }, [clock, failure, rowCount, scrollToRow]);

  return {
    scrollToRow,
    listProps: {ref: listRef, onScrollToIndexFailed: setFailure},
  };
}
