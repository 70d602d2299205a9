import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {radii, spacing} from '../../theme/metrics';
import {LinkButton} from '../buttons/LinkButton';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/** A tinted box. It takes either an `action` or its own `onPress`. */
export function Notice({tone = 'info', icon, title, message, action, onPress}) {
  const {tones} = useAppTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.notice, {backgroundColor: tones[tone].background}]}>
      {icon && <Icon name={icon} color={tone} />}
      <View
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.text}>
        {Boolean(title) && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant={title ? 'detail' : 'body'} color={tone}>
            {message}
          </AppText>
        )}
        {action && (
          <LinkButton
            {...action}
            color={tone}
            isUnderlined
            style={styles.action}
          />
        )}
      </View>
      {onPress && (
        <Icon name="chevron-right" color={tone} style={styles.chevron} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  text: {flex: 1},
  action: {alignSelf: 'flex-start', marginTop: -spacing.xs},
  chevron: {alignSelf: 'center'},
});
