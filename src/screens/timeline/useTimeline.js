import {useSelector} from 'react-redux';
import {TRACKING_INTERVAL_MS} from '../../domain/tracking';
import {useClockSelector, useClockValue} from '../../hooks/useClockValue';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {timelineApi} from '../../store/endpoints/timeline';
import {selectTimeline} from '../../store/selectors/timeline';
import {selectLivePositions} from '../../store/slices/livePositions';

const getIntervalIndex = timeMs => Math.floor(timeMs / TRACKING_INTERVAL_MS);

/**
 * Keeps one user's date current. It refetches for each of their positions on
 * the socket, and once per tracking interval, since a gap grows without any message.
 */
export function useTimeline(userId, date) {
  const livePosition = useSelector(state => selectLivePositions(state)[userId]);
  const intervalIndex = useClockValue(getIntervalIndex, TRACKING_INTERVAL_MS);
  const query = useOnlineQuery(
    timelineApi.endpoints.getTimeline,
    {userId, date},
    {refetchKey: `${intervalIndex}:${livePosition?.receivedAt}`},
  );
  const timeline = useClockSelector((state, timeMs) =>
    selectTimeline(state, {userId, date, timeMs, response: query.data}),
  );
  return {timeline, query};
}
