import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 360;

/** Whether a line holds little text, on a small phone or with a large font scale. */
export function useIsNarrowScreen() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
