import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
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
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {dates, summary} = useLeaveLabels(request);
  const isPending = useIsRecordPending('leaveRequest', request.id);
  const detail = request.rejectReason
    ? t('quotation', {text: request.rejectReason})
    : summary;

  // One request's screen opens another's, so this pushes. A double tap must push once.
  function openRequest() {
    if (navigation.isFocused()) {
      navigation.push(ROUTES.leaveDetail, {requestId: request.id});
    }
  }

  return (
    <ListRow
      leading={showsOwner && <Avatar name={request.user.name} />}
      title={showsOwner ? request.user.name : dates}
      subtitle={showsOwner ? `${dates}\n${summary}` : detail}
      trailing={<LeaveStatusChip status={request.status} />}
      isPending={isPending}
      onPress={openRequest}
      {...rowProps}
    />
  );
}
