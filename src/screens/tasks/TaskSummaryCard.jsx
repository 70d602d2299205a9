import {useTranslation} from 'react-i18next';
import {AppText, Card, Row, StatusChip, NotSyncedMark} from '../../components';
import {isTaskOverdue} from '../../domain/tasks';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useToday} from '../../hooks/useToday';
import {OVERDUE_STYLE, TASK_STATUS_STYLES} from './taskStatusStyles';

export function TaskSummaryCard({task}) {
  const {t} = useTranslation('tasks');
  const isOverdue = isTaskOverdue(task, useToday());
  const isPending = useIsRecordPending('task', task.id);

  return (
    <Card>
      <Row isWrapping>
        <StatusChip
          {...TASK_STATUS_STYLES[task.status]}
          label={t(`statuses.${task.status}`)}
        />
        {isOverdue && (
          <StatusChip {...OVERDUE_STYLE} label={t('flags.overdue')} />
        )}
        {isPending && <NotSyncedMark />}
      </Row>
      <AppText role="heading" variant="header">
        {task.title}
      </AppText>
      {task.details && (
        <AppText variant="input" color="textSecondary" selectable>
          {task.details}
        </AppText>
      )}
    </Card>
  );
}
