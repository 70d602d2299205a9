import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Column,
  EmptyState,
  PagedRecordList,
  RecordList,
  SearchField,
} from '../../components';
import {LeaveRequestRow} from '../../components/leave/LeaveRequestRow';
import {LEAVE_STYLE} from '../../components/leave/leaveStyles';
import {Quotation} from '../../components/text/Quotation';
import {createSearch} from '../../domain/search';
import {getMonth} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useToday} from '../../hooks/useToday';
import {
  selectDecidableRequests,
  selectLeaveRequests,
  selectUpcomingLeave,
} from '../../store/selectors/leaveRequest';
import {spacing} from '../../theme/metrics';
import {ConcurrentLeaveSummary} from './concurrentLeave';
import {DecisionButtons} from './DecisionButtons';

const searchRequests = createSearch(({user, reason}) => [user.name, reason]);

const renderRequest = request => (
  <LeaveRequestRow request={request} showsOwner />
);

const renderPendingRequest = request => (
  <Column style={styles.pendingRequest}>
    <LeaveRequestRow request={request} showsOwner trailing={null} hasChevron />
    <Column gap="sm">
      <Quotation text={request.reason} numberOfLines={3} />
      <ConcurrentLeaveSummary request={request} />
    </Column>
    <DecisionButtons request={request} isCompact />
  </Column>
);

function ApprovalsEmptyState({listName, ...emptyStateProps}) {
  const {t} = useTranslation('leave');
  return (
    <EmptyState
      icon={LEAVE_STYLE.icon}
      title={t(`approvals.empty.${listName}.title`)}
      message={t(`approvals.empty.${listName}.message`)}
      {...emptyStateProps}
    />
  );
}

export function PendingLeaveList() {
  const {t} = useTranslation('leave');
  const today = useToday();
  const {refresh} = useSyncRefresh();
  return (
    <RecordList
      records={useSelector(selectDecidableRequests)}
      renderRow={renderPendingRequest}
      getGroupTitle={({fromDate}) =>
        t(
          fromDate > today
            ? 'approvals.groups.future'
            : 'approvals.groups.begun',
        )
      }
      onRefresh={refresh}
      emptyState={
        <ApprovalsEmptyState
          listName="pending"
          badgeIcon="check"
          badgeTone="success"
        />
      }
    />
  );
}

export function UpcomingLeaveList() {
  const {t} = useTranslation('leave');
  const {formatMonth} = useFormatters();
  const today = useToday();
  const {refresh} = useSyncRefresh();
  return (
    <RecordList
      records={useSelector(state => selectUpcomingLeave(state, today))}
      renderRow={renderRequest}
      getGroupTitle={({fromDate}) =>
        fromDate > today
          ? formatMonth(getMonth(fromDate))
          : t('approvals.groups.today')
      }
      onRefresh={refresh}
      emptyState={<ApprovalsEmptyState listName="upcoming" />}
    />
  );
}

export function AllLeaveList() {
  const {t} = useTranslation('leave');
  const {formatMonth} = useFormatters();
  const [query, setQuery] = useState('');
  const requests = useSelector(selectLeaveRequests);
  const paging = usePagedRecords('leaveRequest', {});
  return (
    <PagedRecordList
      paging={paging}
      records={searchRequests(requests, query)}
      renderRow={renderRequest}
      getGroupTitle={({fromDate}) => formatMonth(getMonth(fromDate))}
      isFiltered={query !== ''}
      header={
        requests.length > 0 && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('approvals.search')}
          />
        )
      }
      emptyState={<ApprovalsEmptyState listName="all" />}
    />
  );
}

const styles = StyleSheet.create({
  pendingRequest: {paddingBottom: spacing.xs},
});
