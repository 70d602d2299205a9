import {useSelector} from 'react-redux';
import {listOverlappingRequests} from '../../domain/leave';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {useToday} from '../../hooks/useToday';
import {selectLeaveRequests} from '../../store/selectors/leaveRequest';

/**
 * Lists other users' pending and approved leave on the dates of `request`. The
 * replica omits leave that is over, so for past dates the list is `isComplete`
 * only after the server has answered.
 */
export function useConcurrentLeave(request) {
  const allRequests = useSelector(selectLeaveRequests);
  const isInReplica = request.fromDate >= useToday();
  const {isLoading, error, hasMore} = usePagedRecords(
    'leaveRequest',
    {from: request.fromDate, to: request.toDate},
    {skip: isInReplica},
  );

  return {
    requests: listOverlappingRequests(allRequests, request).filter(
      ({user}) => user.active && user.id !== request.userId,
    ),
    isComplete: !isLoading && !error && !hasMore,
  };
}
