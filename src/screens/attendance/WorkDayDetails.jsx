import {useTranslation} from 'react-i18next';
import {Notice, SummaryCard} from '../../components';
import {getDutyDurationMs} from '../../domain/workDay';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';

/** `onCorrectEnd` is set when the viewer can state the real end of an auto-ended day. */
export function WorkDayDetails({workDay, onCorrectEnd}) {
  const {t} = useTranslation('attendance');
  const {formatDuration, formatTime} = useFormatters();
  const durationMs = getDutyDurationMs(workDay, useCurrentTime());
  const endText = workDay.endAt
    ? formatTime(workDay.endAt)
    : t('workDay:status.onDuty');

  return (
    <>
      <SummaryCard
        items={[
          {label: t('day.start'), value: formatTime(workDay.startAt)},
          {label: t('day.end'), value: endText},
          {label: t('day.hours'), value: formatDuration(durationMs)},
        ]}
      />
      {workDay.status === 'autoEnded' && (
        <Notice
          tone="warning"
          icon="timer-off-outline"
          title={t('workDay:status.autoEnded')}
          message={t('day.autoEnded')}
          action={
            onCorrectEnd && {
              label: t('workDay:correctEnd.title'),
              onPress: onCorrectEnd,
            }
          }
        />
      )}
    </>
  );
}
