import {View} from 'react-native';
import {MaxFontScaleContext} from '../text/AppText';

const MAX_FONT_SCALE = 1.4;

/** A view that doesn't scroll. It caps the size of its text, to leave room for content. */
export function PinnedBar(viewProps) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
