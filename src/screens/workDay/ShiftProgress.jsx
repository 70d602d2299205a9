import {useTranslation} from 'react-i18next';
import {AppText, Column, ProgressBar, Row} from '../../components';
import {getShiftProgress} from '../../domain/workDay';
import {getShiftEndMs} from '../../domain/workWindow';
import {useFormatters} from '../../hooks/useFormatters';

export function ShiftProgress({workDay, timeMs, isInverse = false}) {
  const {t} = useTranslation('workDay');
  const {formatTime} = useFormatters();
  const color = isInverse ? 'onPrimary' : 'textSecondary';

  return (
    <Column gap="sm">
      <ProgressBar
        progress={getShiftProgress(workDay, timeMs)}
        label={t('card.shiftProgress')}
        isInverse={isInverse}
      />
      <Row justify="space-between" isWrapping>
        <AppText variant="detail" color={color}>
          {t('card.started', {time: formatTime(workDay.startAt)})}
        </AppText>
        <AppText variant="detail" color={color}>
          {workDay.endAt
            ? t('card.ended', {time: formatTime(workDay.endAt)})
            : t('card.shiftEnds', {time: formatTime(getShiftEndMs(workDay))})}
        </AppText>
      </Row>
    </Column>
  );
}
