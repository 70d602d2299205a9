import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {selectIsRecordPending} from '../../store/selectors/records';
import {Avatar} from '../badges/Avatar';
import {ListRow} from '../lists/ListRow';
import {LeaveStatusChip} from './LeaveStatusChip';
import {useLeaveLabels} from './useLeaveLabels';

/**
 * Opens its request. Also accepts the props of ListRow.
 *
 * @param {boolean} [props.showsOwner] Leads with `request.user`, for a list of several people.
 */
export function LeaveRequestRow({request, showsOwner = false, ...rowProps}) {
  const navigation = useNavigation();
  const {dates, summary} = useLeaveLabels(request);
  const isPending = useSelector(state =>
    selectIsRecordPending(state, 'leaveRequest', request.id),
  );
  const detail = request.rejectReason ? `“${request.rejectReason}”` : summary;

  return (
    <ListRow
      leading={showsOwner && <Avatar name={request.user.name} />}
      title={showsOwner ? request.user.name : dates}
      subtitle={showsOwner ? `${dates}\n${summary}` : detail}
      trailing={<LeaveStatusChip status={request.status} />}
      isPending={isPending}
      onPress={() =>
        navigation.push(ROUTES.leaveDetail, {requestId: request.id})
      }
      {...rowProps}
    />
  );
}
