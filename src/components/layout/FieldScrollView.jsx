import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {ScrollView} from 'react-native';
import {spacing} from '../../theme/metrics';

export const FieldScrollContext = createContext(null);

/**
 * A scroll view whose fields can bring themselves into view. The context's
 * `revealView` changes with the viewport's height, as when the keyboard opens.
 */
export function FieldScrollView({ref, onLayout, onScroll, ...scrollViewProps}) {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const isRevealingRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  // Of several requests in one render, only the first, which is the topmost, scrolls.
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

  function handleLayout(event) {
    setViewportHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  function handleScroll(event) {
    offsetRef.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  return (
    <FieldScrollContext value={viewportHeight > 0 ? revealView : null}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={handleScroll}
        {...scrollViewProps}
      />
    </FieldScrollContext>
  );
}

/** The `renderScrollComponent` of a virtualized list that contains fields. */
export function renderFieldScrollView(scrollViewProps) {
  return <FieldScrollView {...scrollViewProps} />;
}
