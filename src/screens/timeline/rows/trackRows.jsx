import {useTranslation} from 'react-i18next';
import {SECOND_MS, toTimeMs} from '../../../domain/time';
import {useFormatters} from '../../../hooks/useFormatters';
import {POINT_FLAG_STYLES} from '../pointFlagStyles';
import {TimelineRow} from './TimelineRow';

export function GapRow(props) {
  const {startAt, endAt, cause} = props.row.record;
  const {t} = useTranslation('timeline');
  const {formatDuration, formatTime} = useFormatters();
  const duration = formatDuration(toTimeMs(endAt) - toTimeMs(startAt));
  return (
    <TimelineRow
      {...props}
      disc={{icon: 'crosshairs-off', tone: 'neutral'}}
      title={t('rows.gap.title', {duration})}
      subtitle={t(`rows.gap.causes.${cause ?? 'unknown'}`)}
      details={[
        t('rows.gap.message', {
          from: formatTime(startAt),
          to: formatTime(endAt),
        }),
        cause === null && t('rows.gap.unknownMessage'),
      ]}
    />
  );
}

export function UnscheduledStopRow(props) {
  const {startAt, endAt, durationS} = props.row.record;
  const {t} = useTranslation('timeline');
  const {formatDuration, formatTime} = useFormatters();
  return (
    <TimelineRow
      {...props}
      disc={{icon: 'pause', tone: 'warning'}}
      title={t('rows.stop.title')}
      subtitle={t('rows.stop.duration', {
        duration: formatDuration(durationS * SECOND_MS),
      })}
      details={[
        t('rows.stop.message', {
          from: formatTime(startAt),
          to: formatTime(endAt),
        }),
      ]}
    />
  );
}

export function FlaggedPointsRow(props) {
  const {type: flag, points} = props.row;
  const {t} = useTranslation('timeline');
  const {formatTime} = useFormatters();
  return (
    <TimelineRow
      {...props}
      disc={POINT_FLAG_STYLES[flag]}
      title={t(`pointFlags.${flag}.title`)}
      subtitle={[
        t('pointFlags.count', {count: points.length}),
        points.length > 1 &&
          t('pointFlags.last', {time: formatTime(points.at(-1).timeMs)}),
      ]}
      details={[t(`pointFlags.${flag}.message`), t('pointFlags.notCounted')]}
    />
  );
}
