import {useCallback, useMemo, useState} from 'react';
import {Animated, PanResponder} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';

const MIN_DRAG_DISTANCE_DP = 8;
const ANIMATION_DURATION_MS = 180;

/** Animates a panel between two heights, by `togglePanel` or by a vertical drag. */
export function usePanelHeight({collapsedHeight, expandedHeight}) {
  const {isMotionReduced} = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const [expansion] = useState(() => new Animated.Value(0));

  const animateExpansion = useCallback(
    shouldExpand => {
      setIsExpanded(shouldExpand);
      Animated.timing(expansion, {
        toValue: Number(shouldExpand),
        duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
        // The native driver cannot animate a height.
        useNativeDriver: false,
      }).start();
    },
    [expansion, isMotionReduced],
  );

  const dragRange = Math.max(expandedHeight - collapsedHeight, 1);
  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, {dy}) =>
          Math.abs(dy) > MIN_DRAG_DISTANCE_DP,
        onPanResponderMove: (_event, {dy}) =>
          expansion.setValue(Number(isExpanded) - dy / dragRange),
        onPanResponderRelease: (_event, {dy}) => animateExpansion(dy < 0),
        onPanResponderTerminate: () => animateExpansion(isExpanded),
      }),
    [dragRange, expansion, isExpanded, animateExpansion],
  );

  const height = expansion.interpolate({
    inputRange: [0, 1],
    outputRange: [collapsedHeight, collapsedHeight + dragRange],
    extrapolate: 'clamp',
  });

  return {
    height,
    isExpanded,
    panHandlers,
    togglePanel: () => animateExpansion(!isExpanded),
  };
}
