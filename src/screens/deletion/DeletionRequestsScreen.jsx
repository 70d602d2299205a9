import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  RecordList,
  Screen,
  StatusChip,
  UnderlineTabs,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useRecord} from '../../hooks/useRecord';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {
  selectCompletedDeletionRequests,
  selectOpenDeletionRequests,
} from '../../store/selectors/deletionRequest';
import {CompletionSheet} from './CompletionSheet';

function OpenRequestRow({request, onReview}) {
  const {t} = useTranslation('deletion');
  const {formatAge} = useFormatters();
  const name = useRecord('user', request.userId)?.name ?? '';

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('list.requested', {age: formatAge(request.requestedAt)})}
      control={
        <Button
          variant="outline"
          isCompact
          label={t('list.review')}
          accessibilityLabel={t('list.reviewRequest', {name})}
          onPress={onReview}
        />
      }
    />
  );
}

function CompletedRequestRow({request}) {
  const {t} = useTranslation('deletion');
  const {formatDateTime} = useFormatters();
  const name = useRecord('user', request.userId)?.name ?? '';
  const admin = useRecord('user', request.completedById);
  const isPending = useIsRecordPending('deletionRequest', request.id);

  return (
    <ListRow
      leading={<Avatar name={name} tone="neutral" />}
      title={name}
      subtitle={t('list.completed', {
        time: formatDateTime(request.completedAt),
        name: admin?.name,
      })}
      trailing={
        !isPending && (
          <StatusChip label={t('statuses.done')} tone="success" icon="check" />
        )
      }
      isPending={isPending}
    />
  );
}

export function DeletionRequestsScreen() {
  const {t} = useTranslation('deletion');
  const {refresh} = useSyncRefresh();
  const [status, setStatus] = useState('open');
  const [reviewedRequest, setReviewedRequest] = useState(null);
  const openRequests = useSelector(selectOpenDeletionRequests);
  const completedRequests = useSelector(selectCompletedDeletionRequests);
  const tabs = [
    {value: 'open', label: t('list.tabs.open'), count: openRequests.length},
    {value: 'done', label: t('list.tabs.done')},
  ];

  const renderRow = request =>
    request.status === 'open' ? (
      <OpenRequestRow
        request={request}
        onReview={() => setReviewedRequest(request)}
      />
    ) : (
      <CompletedRequestRow request={request} />
    );

  return (
    <Screen
      title={t('title')}
      layout="fill"
      toolbar={
        <UnderlineTabs options={tabs} value={status} onChange={setStatus} />
      }>
      <RecordList
        records={status === 'open' ? openRequests : completedRequests}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="shield-account-outline"
            badgeIcon="check"
            badgeTone="success"
            title={t(`list.empty.${status}`)}
            message={t('list.emptyMessage')}
          />
        }
        onRefresh={refresh}
      />
      {reviewedRequest && (
        <CompletionSheet
          request={reviewedRequest}
          onClose={() => setReviewedRequest(null)}
        />
      )}
    </Screen>
  );
}

export function useDeletionRequestsCaption() {
  const {t} = useTranslation('deletion');
  return t('openCount', {
    count: useSelector(selectOpenDeletionRequests).length,
  });
}
