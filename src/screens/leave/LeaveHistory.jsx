import {useTranslation} from 'react-i18next';
import {ListCard, SectionHeader} from '../../components';
import {
  LEAVE_STATUS_STYLES,
  LEAVE_STYLE,
} from '../../components/leave/leaveStyles';
import {HistoryRow} from '../../components/lists/HistoryRow';
import {useActorName} from '../../hooks/useActorName';

export function LeaveHistory({request}) {
  const {t} = useTranslation('leave');
  const deciderName = useActorName(request.decidedBy);
  const cancellerName = useActorName(request.cancelledById);
  const decision = request.status === 'rejected' ? 'rejected' : 'approved';

  return (
    <>
      <SectionHeader title={t('common:history')} />
      <ListCard>
        <HistoryRow
          {...LEAVE_STYLE}
          title={t('history.requested')}
          occurredAt={request.createdAt}
        />
        {request.decidedAt && (
          <HistoryRow
            {...LEAVE_STATUS_STYLES[decision]}
            title={t(`history.${decision}`, {name: deciderName})}
            occurredAt={request.decidedAt}
            text={request.rejectReason}
          />
        )}
        {request.cancelledAt && (
          <HistoryRow
            {...LEAVE_STATUS_STYLES.cancelled}
            title={t('history.cancelled', {name: cancellerName})}
            occurredAt={request.cancelledAt}
            text={request.cancelReason}
          />
        )}
      </ListCard>
    </>
  );
}
