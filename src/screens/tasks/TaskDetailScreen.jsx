import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {DetailRow, ListCard, Notice, Screen} from '../../components';
import {RecordPlaceholder} from '../../components/feedback/RecordPlaceholder';
import {canCancelTask, canWorkOnTask} from '../../domain/tasks';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {markTaskSeen} from '../../store/commands/task';
import {selectCurrentUser} from '../../store/selectors/session';
import {selectIsTaskNew} from '../../store/selectors/task';
import {CancelTaskButton} from './CancelTaskButton';
import {TaskActionButton} from './TaskActionButton';
import {TaskHistory} from './TaskHistory';
import {TaskSummaryCard} from './TaskSummaryCard';

function useMarkTaskSeen(taskId) {
  const dispatch = useDispatch();
  const isNew = useSelector(state => selectIsTaskNew(state, taskId));

  useEffect(() => {
    if (isNew) {
      // A failed write only leaves the task marked as new.
      dispatch(markTaskSeen(taskId)).catch(() => {});
    }
  }, [dispatch, isNew, taskId]);
}

export function TaskDetailScreen({route}) {
  const {taskId} = route.params;
  const {t} = useTranslation('tasks');
  const {formatRelativeDate} = useFormatters();
  const user = useSelector(selectCurrentUser);
  const query = useRecordQuery('task', taskId);
  const task = query.record;
  const assignee = useRecord('user', task?.assigneeId);
  useMarkTaskSeen(taskId);

  if (!task) {
    return <RecordPlaceholder title={t('detailTitle')} query={query} />;
  }
  return (
    <Screen
      title={t('detailTitle')}
      footer={canWorkOnTask(task, user.id) && <TaskActionButton task={task} />}>
      <TaskSummaryCard task={task} />
      {task.workedAfterCancellation && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('flags.workedAfterCancellation')}
          message={t('flags.workedAfterCancellationMessage')}
        />
      )}
      <ListCard>
        <DetailRow label={t('fields.assignee')} value={assignee?.name} />
        {task.dueDate && (
          <DetailRow
            label={t('fields.dueDate')}
            value={formatRelativeDate(task.dueDate)}
          />
        )}
      </ListCard>
      <TaskHistory task={task} />
      {canCancelTask(task, user) && <CancelTaskButton task={task} />}
    </Screen>
  );
}
