import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {spacing} from '../../theme/metrics';
import {AppText} from '../text/AppText';

const MAX_COUNT = 99;
const MAX_FONT_SCALE = 1.4;
const BADGE_SIZE = 18;

/** Renders nothing without a positive `count`. */
export function CountBadge({count, tone = 'error', style}) {
  const {tones} = useAppTheme();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, {backgroundColor: tones[tone].fill}, style]}>
      <AppText
        variant="captionStrong"
        color="onPrimary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: BADGE_SIZE,
  },
});
