import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {listTeamMembers} from '../../domain/teamMap';
import {SECOND_MS} from '../../domain/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {usePausedSelector} from '../../hooks/usePausedSelector';
import {teamPositionsApi} from '../../store/endpoints/teamPositions';
import {selectUserId} from '../../store/selectors/session';
import {selectIsSocketConnected} from '../../store/selectors/syncStatus';
import {selectAssignableUsers} from '../../store/selectors/user';
import {selectLivePositions} from '../../store/slices/livePositions';

const AGE_REFRESH_INTERVAL_MS = 20 * SECOND_MS;

/**
 * Combines the team's positions with the socket's newer ones. `members` is
 * empty until the first response, and includes the viewer only while on duty.
 */
export function useTeamMembers() {
  const timeMs = useCurrentTime(AGE_REFRESH_INTERVAL_MS);
  const isFocused = useIsFocused();
  const userId = useSelector(selectUserId);
  const users = useSelector(selectAssignableUsers);
  const isSocketConnected = useSelector(selectIsSocketConnected);
  // A large team sends several positions a second; a hidden tab ignores them.
  const livePositions = usePausedSelector(selectLivePositions, {
    isPaused: !isFocused,
  });
  const {data, ...query} = useOnlineQuery(
    teamPositionsApi.endpoints.getTeamPositions,
  );
  const isLive = isSocketConnected && !query.error;

  const members = useMemo(
    () =>
      data
        ? listTeamMembers({
            users,
            positions: data.positions,
            livePositions,
            timeMs,
            isLive,
          }).filter(({id, status}) => id !== userId || status !== 'offDuty')
        : [],
    [data, isLive, livePositions, timeMs, userId, users],
  );

  return {members, query, isLive};
}
