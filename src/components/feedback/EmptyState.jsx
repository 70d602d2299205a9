import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';
import {Button} from '../buttons/Button';
import {Illustration} from '../illustrations/Illustration';
import {Column} from '../layout/Column';
import {AppText} from '../text/AppText';

/** Fills its parent with an illustration, a prompt and what to do next. */
export function EmptyState({
  scene = 'clipboard',
  icon,
  title,
  message,
  action,
  secondaryAction,
  badgeIcon = action && 'plus',
  badgeTone = 'accent',
}) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled">
      <Illustration
        scene={scene}
        icon={icon}
        badgeIcon={badgeIcon}
        badgeTone={badgeTone}
      />
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="header" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && (
        <Button variant="text" isCompact {...secondaryAction} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  action: {paddingHorizontal: spacing.xl},
  text: {maxWidth: 288, marginBottom: spacing.sm},
});
