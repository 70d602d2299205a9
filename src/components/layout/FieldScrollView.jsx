import {createContext, useCallback, useRef, useState} from 'react';
import {ScrollView} from 'react-native';
import {spacing} from '../../theme/metrics';

export const FieldScrollContext = createContext(null);

/**
 * A scroll view whose fields can bring themselves into view. The context's
 * `revealView` changes with the viewport's height, as when the keyboard opens.
 */
export function FieldScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const isRevealingRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);

  // Of several requests in one render, the first, and so the topmost, wins.
  const revealView = useCallback(
    view => {
      if (isRevealingRef.current) {
        return;
      }
      isRevealingRef.current = true;
      queueMicrotask(() => {
        isRevealingRef.current = false;
      });
      const scrollView = scrollViewRef.current;
      view.measureLayout(
        scrollView.getInnerViewRef(),
        (_left, top, _width, height) => {
          const minOffset = top + height + spacing.md - viewportHeight;
          const offset = Math.min(Math.max(offsetRef.current, minOffset), top);
          scrollView.scrollTo({y: offset, animated: false});
        },
      );
    },
    [viewportHeight],
  );

  return (
    <FieldScrollContext value={viewportHeight > 0 ? revealView : null}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onScroll={event => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        {...scrollViewProps}
      />
    </FieldScrollContext>
  );
}
