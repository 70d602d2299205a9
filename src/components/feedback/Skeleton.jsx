import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {radii} from '../../theme/metrics';

const FADE_DURATION_MS = 700;

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({width = '100%', height = 12, radius = radii.chip}) {
  const {colors, isMotionReduced} = useAppTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const createFade = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: FADE_DURATION_MS,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([createFade(0.45), createFade(1)]),
    );
    if (!isMotionReduced) {
      animation.start();
    }
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      style={{
        width,
        height,
        opacity,
        borderRadius: radius,
        backgroundColor: colors.divider,
      }}
    />
  );
}
