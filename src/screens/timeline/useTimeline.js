import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {TRACKING_INTERVAL_MS} from '../../domain/tracking';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {timelineApi} from '../../store/endpoints/timeline';
import {selectTimeline} from '../../store/selectors/timeline';
import {selectLivePositions} from '../../store/slices/livePositions';

/**
 * Keeps one user's date current. It refetches for each of their positions on
 * the socket, and once per tracking interval, since a gap grows without any message.
 */
export function useTimeline(userId, date) {
  const timeMs = useCurrentTime();
  const livePosition = useSelector(state => selectLivePositions(state)[userId]);
  const intervalIndex = Math.floor(timeMs / TRACKING_INTERVAL_MS);
  const query = useOnlineQuery(
    timelineApi.endpoints.getTimeline,
    {userId, date},
    {refetchKey: `${intervalIndex}:${livePosition?.receivedAt}`},
  );
  const params = useMemo(
    () => ({userId, date, timeMs, response: query.data}),
    [userId, date, timeMs, query.data],
  );
  const timeline = useSelector(state => selectTimeline(state, params));
  return {timeline, query};
}
