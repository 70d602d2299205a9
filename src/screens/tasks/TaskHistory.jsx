import {useTranslation} from 'react-i18next';
import {HistoryRow, ListCard, SectionHeader} from '../../components';
import {calculateTaskDurationMs, isTaskSelfCreated} from '../../domain/tasks';
import {useActorName} from '../../hooks/useActorName';
import {useFormatters} from '../../hooks/useFormatters';
import {TASK_STATUS_STYLES} from './taskStatusStyles';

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
      <SectionHeader title={t('common:history')} />
      <ListCard>
        <HistoryRow
          {...TASK_STATUS_STYLES.todo}
          title={t(creationKey, {name: creatorName})}
          occurredAt={task.createdAt}
        />
        {task.startedAt && (
          <HistoryRow
            {...TASK_STATUS_STYLES.inProgress}
            title={t('history.started')}
            occurredAt={task.startedAt}
          />
        )}
        {task.endedAt && (
          <HistoryRow
            {...TASK_STATUS_STYLES.done}
            title={t('summary.done', {
              duration: formatDuration(calculateTaskDurationMs(task)),
            })}
            occurredAt={task.endedAt}
            text={task.note}
          />
        )}
        {task.cancelledAt && (
          <HistoryRow
            {...TASK_STATUS_STYLES.cancelled}
            title={t('history.cancelled', {name: cancellerName})}
            occurredAt={task.cancelledAt}
            text={task.cancelReason}
          />
        )}
      </ListCard>
    </>
  );
}
