import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar, IconDisc, ListRow} from '../../components';
import {ROUTES} from '../../constants/routes';
import {
  calculateTaskDurationMs,
  canWorkOnTask,
  isTaskOverdue,
} from '../../domain/tasks';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useToday} from '../../hooks/useToday';
import {selectUserId} from '../../store/selectors/session';
import {selectIsTaskNew} from '../../store/selectors/task';
import {TaskActionButton} from './TaskActionButton';
import {OVERDUE_STYLE, TASK_STATUS_STYLES} from './taskStatusStyles';

function useStatusSummary(task) {
  const {t} = useTranslation('tasks');
  const {formatDate, formatDuration, formatTime} = useFormatters();
  const today = useToday();

  if (task.status === 'done') {
    return t('summary.done', {
      duration: formatDuration(calculateTaskDurationMs(task)),
    });
  }
  if (task.status === 'cancelled') {
    return t('statuses.cancelled');
  }
  if (task.status === 'inProgress') {
    return task.date === today
      ? t('summary.startedAt', {time: formatTime(task.startedAt)})
      : t('summary.startedOn', {date: formatDate(task.date)});
  }
  if (task.dueDate === today) {
    return t('summary.dueToday');
  }
  return task.dueDate
    ? t('summary.dueOn', {date: formatDate(task.dueDate)})
    : t('summary.addedOn', {date: formatDate(task.date)});
}

/** `task.assigneeName` is set on the tasks of the team. */
export function TaskRow({task, showsNewChip = true}) {
  const {t} = useTranslation('tasks');
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const isNew = useSelector(state => selectIsTaskNew(state, task.id));
  const isPending = useIsRecordPending('task', task.id);
  const isOverdue = isTaskOverdue(task, useToday());
  const summary = useStatusSummary(task);
  const canWork = canWorkOnTask(task, userId);
  const {assigneeName} = task;
  const leading = assigneeName ? (
    <Avatar name={assigneeName} />
  ) : (
    <IconDisc {...TASK_STATUS_STYLES[task.status]} />
  );
  // Starting also opens the task: a double tap would otherwise start the next row's task.
  const openTask = () =>
    navigation.navigate(ROUTES.taskDetail, {taskId: task.id});

  return (
    <ListRow
      leading={!canWork && leading}
      title={task.title}
      subtitle={assigneeName ? `${assigneeName} · ${summary}` : summary}
      chips={[
        isNew && showsNewChip && {tone: 'accent', label: t('flags.new')},
        isOverdue && {...OVERDUE_STYLE, label: t('flags.overdue')},
        task.workedAfterCancellation && {
          tone: 'warning',
          label: t('flags.workedAfterCancellation'),
        },
      ]}
      isPending={isPending}
      control={
        canWork && (
          <TaskActionButton task={task} isCompact onStarted={openTask} />
        )
      }
      onPress={openTask}
    />
  );
}
