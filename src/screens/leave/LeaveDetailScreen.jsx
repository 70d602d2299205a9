import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  AppText,
  Avatar,
  Column,
  ListCard,
  ListRow,
  NotSyncedMark,
  Row,
  Screen,
} from '../../components';
import {RecordPlaceholder} from '../../components/feedback/RecordPlaceholder';
import {LeaveStatusChip} from '../../components/leave/LeaveStatusChip';
import {useLeaveLabels} from '../../components/leave/useLeaveLabels';
import {Quotation} from '../../components/text/Quotation';
import {ROUTES} from '../../constants/routes';
import {isLeaveActive} from '../../domain/leave';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useRecord} from '../../hooks/useRecord';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {selectDecidableRequests} from '../../store/selectors/leaveRequest';
import {selectUserId} from '../../store/selectors/session';
import {CancelLeaveButton} from './CancelLeaveButton';
import {ConcurrentLeaveSection} from './concurrentLeave';
import {DecisionButtons} from './DecisionButtons';
import {LeaveHistory} from './LeaveHistory';

function LeaveSummary({request}) {
  const {dates, summary} = useLeaveLabels(request);
  const isPending = useIsRecordPending('leaveRequest', request.id);
  return (
    <Column gap="sm">
      <Row isWrapping>
        <LeaveStatusChip status={request.status} />
        {isPending && <NotSyncedMark />}
      </Row>
      <View>
        <AppText role="heading" variant="title">
          {dates}
        </AppText>
        <AppText variant="input" color="textSecondary">
          {summary}
        </AppText>
      </View>
      <Quotation text={request.reason} selectable />
    </Column>
  );
}

function OwnerRow({request: {userId, fromDate}}) {
  const {t} = useTranslation('leave');
  const navigation = useNavigation();
  const owner = useRecord('user', userId);
  return (
    owner && (
      <ListRow
        leading={<Avatar name={owner.name} />}
        title={owner.name}
        subtitle={t('detail.openAttendance')}
        hasChevron
        onPress={() =>
          navigation.navigate(ROUTES.userAttendance, {userId, date: fromDate})
        }
      />
    )
  );
}

export function LeaveDetailScreen({route}) {
  const {requestId} = route.params;
  const {t} = useTranslation('leave');
  const userId = useSelector(selectUserId);
  const isSupervisor = useIsSupervisor();
  const query = useRecordQuery('leaveRequest', requestId);
  const request = query.record;
  const decidableRequest = useSelector(selectDecidableRequests).find(
    ({id}) => id === requestId,
  );

  if (!request) {
    return <RecordPlaceholder title={t('detail.title')} query={query} />;
  }
  const isOwn = request.userId === userId;
  const isActive = isLeaveActive(request);
  // A supervisor ends another user's pending request with Reject.
  const showsCancelButton = isOwn ? isActive : request.status === 'approved';
  return (
    <Screen
      title={t('detail.title')}
      footer={
        decidableRequest && <DecisionButtons request={decidableRequest} />
      }>
      <ListCard>
        <LeaveSummary request={request} />
        {!isOwn && <OwnerRow request={request} />}
      </ListCard>
      {isActive && isSupervisor && <ConcurrentLeaveSection request={request} />}
      <LeaveHistory request={request} />
      {showsCancelButton && <CancelLeaveButton request={request} />}
    </Screen>
  );
}
