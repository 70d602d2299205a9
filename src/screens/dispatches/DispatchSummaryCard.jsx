import {useTranslation} from 'react-i18next';
import {Avatar, Card, ListRow, ProgressBar, StatusChip} from '../../components';
import {DISPATCH_STATUS_STYLES} from '../../components/dispatches/dispatchStyles';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useRecord} from '../../hooks/useRecord';
import {useDispatchSummary} from './useDispatchSummary';

export function DispatchSummaryCard({dispatch}) {
  const {t} = useTranslation('dispatches');
  const {formatRelativeDate} = useFormatters();
  const assignee = useRecord('user', dispatch.assigneeId);
  const isPending = useIsRecordPending('dispatch', dispatch.id);
  const {progress, progressText, flagChips} = useDispatchSummary(dispatch);

  return (
    <Card>
      <ListRow
        leading={assignee && <Avatar name={assignee.name} />}
        title={assignee?.name}
        subtitle={`${formatRelativeDate(dispatch.date)} · ${progressText}`}
        trailing={
          <StatusChip
            tone={DISPATCH_STATUS_STYLES[dispatch.status].tone}
            label={t(`statuses.${dispatch.status}`)}
          />
        }
        chips={flagChips}
        isPending={isPending}
      />
      <ProgressBar progress={progress} label={progressText} />
    </Card>
  );
}
