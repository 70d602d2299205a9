import {useCallback, useMemo, useState} from 'react';
import {Animated, PanResponder} from 'react-native';

const MIN_DRAG_DISTANCE_DP = 8;
const ANIMATION_DURATION_MS = 180;

/** Animates a panel between two heights, by `toggle` or by a vertical drag. */
export function usePanelHeight({collapsedHeight, expandedHeight}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [expansion] = useState(() => new Animated.Value(0));

  const settle = useCallback(
    shouldExpand => {
      setIsExpanded(shouldExpand);
      Animated.timing(expansion, {
        toValue: Number(shouldExpand),
        duration: ANIMATION_DURATION_MS,
        // The native driver cannot animate a height.
        useNativeDriver: false,
      }).start();
    },
    [expansion],
  );

  const dragRange = Math.max(expandedHeight - collapsedHeight, 1);
  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, {dy}) =>
          Math.abs(dy) > MIN_DRAG_DISTANCE_DP,
        onPanResponderMove: (_event, {dy}) =>
          expansion.setValue(Number(isExpanded) - dy / dragRange),
        onPanResponderRelease: (_event, {dy}) => settle(dy < 0),
        onPanResponderTerminate: () => settle(isExpanded),
      }),
    [dragRange, expansion, isExpanded, settle],
  );

  const height = expansion.interpolate({
    inputRange: [0, 1],
    outputRange: [collapsedHeight, collapsedHeight + dragRange],
    extrapolate: 'clamp',
  });

  return {height, isExpanded, panHandlers, toggle: () => settle(!isExpanded)};
}
