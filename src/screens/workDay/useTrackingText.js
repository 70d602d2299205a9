import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {toTimeMs} from '../../domain/time';
import {TRACKING_INTERVAL_MS} from '../../domain/tracking';
import {useFormatters} from '../../hooks/useFormatters';
import {selectDeviceId} from '../../store/selectors/session';
import {selectLastPointMs} from '../../store/selectors/workDay';

export function useTrackingText(workDay, timeMs) {
  const {t} = useTranslation('workDay');
  const {formatAge} = useFormatters();
  const deviceId = useSelector(selectDeviceId);
  const lastPointMs = useSelector(state => selectLastPointMs(state, workDay));
  const hasIntervalPoint = lastPointMs > toTimeMs(workDay.startAt);

  if (workDay.trackingDeviceId !== deviceId) {
    return t('card.trackedElsewhere');
  }
  // On a phone that joins a day late, the start is not the day's latest point.
  return hasIntervalPoint || timeMs - lastPointMs <= TRACKING_INTERVAL_MS
    ? t('card.locationSaved', {age: formatAge(lastPointMs)})
    : t('card.awaitingLocation');
}
