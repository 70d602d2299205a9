import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  ListCard,
  ListRow,
  PagedRecordList,
  SectionHeader,
} from '../../components';
import {LeaveRequestRow} from '../../components/leave/LeaveRequestRow';
import {LEAVE_STYLE} from '../../components/leave/leaveStyles';
import {getMonth} from '../../domain/time';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useToday} from '../../hooks/useToday';
import {selectUserLeaveRequests} from '../../store/selectors/leaveRequest';
import {selectUserId} from '../../store/selectors/session';
import {MonthCard} from './MonthCard';

const renderRequest = request => <LeaveRequestRow request={request} />;

/** One user's calendar above their leave requests. It opens on the month of `initialDate` or of today. */
export function UserAttendance({userId, initialDate}) {
  const {t} = useTranslation('attendance');
  const today = useToday();
  const isOwn = useSelector(selectUserId) === userId;
  const requests = useSelector(state => selectUserLeaveRequests(state, userId));
  // The replica has all of the current user's requests.
  const paging = usePagedRecords('leaveRequest', {userId}, {skip: isOwn});
  // A pull also refetches the calendar and the pages.
  const {refresh} = useSyncRefresh();

  return (
    <PagedRecordList
      paging={paging}
      records={requests}
      renderRow={renderRequest}
      onRefresh={refresh}
      header={
        <>
          <MonthCard
            userId={userId}
            initialMonth={getMonth(initialDate ?? today)}
          />
          <SectionHeader title={t('requests.title')} />
        </>
      }
      emptyState={
        <ListCard>
          <ListRow
            {...LEAVE_STYLE}
            title={t('requests.empty.title')}
            subtitle={t(isOwn ? 'requests.empty.own' : 'requests.empty.other')}
          />
        </ListCard>
      }
    />
  );
}
