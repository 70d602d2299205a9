import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {sizes, spacing} from '../../theme/metrics';
import {typography} from '../../theme/typography';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/** A full-width strip under a screen's header. */
export function Banner({tone = 'neutral', icon, message, detail, onPress}) {
  const {tones} = useAppTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.banner,
        onPress && styles.touchTarget,
        {backgroundColor: tones[tone].background},
      ]}>
      {icon && <Icon name={icon} size={18} color={tone} />}
      <View aria-live="polite" style={styles.message}>
        <AppText variant="detail" color={tone}>
          {message}
        </AppText>
      </View>
      {Boolean(detail) && (
        <AppText variant="detail" color={tone} style={typography.strong}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  touchTarget: {minHeight: sizes.touchTarget},
  message: {flex: 1},
});
