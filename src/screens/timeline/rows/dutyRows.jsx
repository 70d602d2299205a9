import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../constants/routes';
import {getDutyDurationMs} from '../../../domain/workDay';
import {getWorkWindow, isLateStart} from '../../../domain/workWindow';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsRecordPending} from '../../../hooks/useIsRecordPending';
import {useRecord} from '../../../hooks/useRecord';
import {
  selectCurrentSchedule,
  selectUserId,
} from '../../../store/selectors/session';
import {POINT_FLAG_STYLES} from '../pointFlagStyles';
import {TimelineRow} from './TimelineRow';

/** Describes the quality of a row's position. A start or an end that is not synced has no accuracy. */
function usePointQuality({points: [point]}) {
  const {t} = useTranslation('timeline');
  const {formatDistance} = useFormatters();
  return {
    chip: point?.flag && {
      tone: POINT_FLAG_STYLES[point.flag].tone,
      label: t(`pointFlags.${point.flag}.title`),
    },
    detail:
      point?.accuracyM &&
      t('rows.accuracy', {accuracy: formatDistance(point.accuracyM)}),
  };
}

export function StartRow(props) {
  const {record: workDay, timeMs} = props.row;
  const {t} = useTranslation('timeline');
  const {formatDuration, formatTimeRange} = useFormatters();
  const quality = usePointQuality(props.row);
  const isPending = useIsRecordPending('workDay', workDay.id);
  // A timeline response can arrive before the pull that delivers a new schedule.
  const currentSchedule = useSelector(selectCurrentSchedule);
  const schedule =
    useRecord('workSchedule', workDay.workScheduleId) ?? currentSchedule;
  const {shiftStartMs, shiftEndMs} = getWorkWindow(schedule, workDay.date);
  const isLate = isLateStart(schedule, workDay);

  return (
    <TimelineRow
      {...props}
      disc={{icon: 'play', tone: 'success'}}
      title={t('rows.start.title')}
      subtitle={!isLate && t('rows.start.onTime')}
      chips={[
        isLate && {
          tone: 'warning',
          label: t('rows.start.late', {
            duration: formatDuration(timeMs - shiftStartMs),
          }),
        },
        workDay.hasClockSkew && {
          tone: 'error',
          label: t('rows.start.clockSkew'),
        },
        quality.chip,
      ]}
      isPending={isPending}
      photo={{photoId: workDay.startSelfieId, kind: 'selfie'}}
      details={[
        t('rows.start.shift', {
          times: formatTimeRange(shiftStartMs, shiftEndMs),
        }),
        quality.detail,
        workDay.hasClockSkew && t('rows.start.clockSkewMessage'),
      ]}
    />
  );
}

export function EndRow(props) {
  const workDay = props.row.record;
  const {t} = useTranslation('timeline');
  const {formatDuration} = useFormatters();
  const navigation = useNavigation();
  const quality = usePointQuality(props.row);
  const isOwner = useSelector(selectUserId) === workDay.userId;
  const isAutoEnded = workDay.status === 'autoEnded';
  const correctAction = {
    label: t('rows.end.correct'),
    onPress: () =>
      navigation.navigate(ROUTES.correctDayEnd, {date: workDay.date}),
  };

  return (
    <TimelineRow
      {...props}
      disc={{icon: 'flag-checkered', tone: 'neutral'}}
      title={t('rows.end.title')}
      subtitle={t('rows.end.duration', {
        duration: formatDuration(getDutyDurationMs(workDay)),
      })}
      chips={[
        isAutoEnded && {tone: 'warning', label: t('rows.end.automatic')},
        quality.chip,
      ]}
      details={[isAutoEnded && t('rows.end.automaticMessage'), quality.detail]}
      action={isAutoEnded && isOwner && correctAction}
    />
  );
}

export function LatestPositionRow(props) {
  const {t} = useTranslation('timeline');
  const {formatAge} = useFormatters();
  const quality = usePointQuality(props.row);
  // Renders again as the age changes.
  useCurrentTime();

  return (
    <TimelineRow
      {...props}
      disc={{icon: 'crosshairs-gps', tone: 'info'}}
      title={t('rows.latestPosition')}
      subtitle={[t('workDay:status.onDuty'), formatAge(props.row.timeMs)]}
      chips={[quality.chip]}
      details={[quality.detail]}
    />
  );
}
