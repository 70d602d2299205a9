import {Animated} from 'react-native';

/** A browser has no native animation driver, so its animations run in JavaScript. */
export function disableNativeDriver() {
  const createTimingAnimation = Animated.timing;
  Animated.timing = (value, config) =>
    createTimingAnimation(value, {...config, useNativeDriver: false});
}
