import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {spacing} from '../../theme/metrics';

const FADE_DURATION_MS = 700;
const MIN_OPACITY = 0.55;

/** A column of skeletons that pulse together, announced once as loading. */
export function SkeletonGroup({children}) {
  const {t} = useTranslation();
  const {isMotionReduced} = useAppTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const createFade = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: FADE_DURATION_MS,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([createFade(MIN_OPACITY), createFade(1)]),
    );
    if (!isMotionReduced) {
      animation.start();
    }
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={{gap: spacing.md, opacity}}>
      {children}
    </Animated.View>
  );
}
