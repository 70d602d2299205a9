import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Button} from '../../components';
import {SECOND_MS} from '../../domain/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useStyles} from '../../hooks/useStyles';

// A new code replaces the previous one, so the first mail gets time to arrive.
const RESEND_DELAY_S = 30;

export function ResendCodeButton({sentAtMs, isLoading, onPress}) {
  const {t} = useTranslation('auth');
  const styles = useStyles(createStyles);
  const elapsedMs = Math.max(0, useCurrentTime(SECOND_MS) - sentAtMs);
  const remainingS = RESEND_DELAY_S - Math.floor(elapsedMs / SECOND_MS);

  if (remainingS > 0) {
    return (
      <AppText color="textSecondary" align="center" style={styles.countdown}>
        {t('verifyCode.resendCountdown', {
          seconds: String(remainingS).padStart(2, '0'),
        })}
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      isCompact
      label={t('verifyCode.resend')}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({countdown: {paddingVertical: spacing.md}});
