import {useTranslation} from 'react-i18next';
import {AppText, ListCard, ListRow, SectionHeader} from '../../components';
import {calculateTaskDurationMs, isTaskSelfCreated} from '../../domain/tasks';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {TASK_STATUS_STYLES} from './taskStatusStyles';

function HistoryRow({status, title, occurredAt, text}) {
  const {formatDateTime} = useFormatters();
  return (
    <ListRow
      {...TASK_STATUS_STYLES[status]}
      title={title}
      subtitle={formatDateTime(occurredAt)}>
      {text && <AppText selectable>“{text}”</AppText>}
    </ListRow>
  );
}

/** An employee's phone knows only their direct manager, not every supervisor. */
function useActorName(userId) {
  const {t} = useTranslation('tasks');
  return useRecord('user', userId)?.name ?? t('history.unknownSupervisor');
}

export function TaskHistory({task}) {
  const {t} = useTranslation('tasks');
  const {formatDuration} = useFormatters();
  const creatorName = useActorName(task.createdById);
  const cancellerName = useActorName(task.cancelledById);
  const creationKey = isTaskSelfCreated(task)
    ? 'history.added'
    : 'history.assigned';

  return (
    <>
      <SectionHeader title={t('history.title')} />
      <ListCard>
        <HistoryRow
          status="todo"
          title={t(creationKey, {name: creatorName})}
          occurredAt={task.createdAt}
        />
        {task.startedAt && (
          <HistoryRow
            status="inProgress"
            title={t('history.started')}
            occurredAt={task.startedAt}
          />
        )}
        {task.endedAt && (
          <HistoryRow
            status="done"
            title={t('summary.done', {
              duration: formatDuration(calculateTaskDurationMs(task)),
            })}
            occurredAt={task.endedAt}
            text={task.note}
          />
        )}
        {task.cancelledAt && (
          <HistoryRow
            status="cancelled"
            title={t('history.cancelled', {name: cancellerName})}
            occurredAt={task.cancelledAt}
            text={task.cancelReason}
          />
        )}
      </ListCard>
    </>
  );
}
