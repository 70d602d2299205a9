import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Row, StatusChip} from '../../components';
import {sizes, spacing} from '../../theme/metrics';

export function TeamSummary({onDutyCount, isLive}) {
  const {t} = useTranslation('team');
  return (
    <Row justify="space-between" isWrapping style={styles.row}>
      <AppText variant="section" role="heading">
        {onDutyCount > 0
          ? t('onDutyCount', {total: onDutyCount})
          : t('nobodyOnDuty')}
      </AppText>
      {isLive ? (
        <StatusChip tone="success" icon="circle-medium" label={t('live')} />
      ) : (
        <StatusChip icon="pause" label={t('notLive')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Presses reach the panel's handle, which lies underneath.
  row: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
});
