import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether text is so large that side-by-side content needs to stack. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
