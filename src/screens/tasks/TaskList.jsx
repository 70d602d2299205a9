import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {PagedRecordList, RecordList} from '../../components';
import {getDueCategory} from '../../domain/tasks';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useToday} from '../../hooks/useToday';
import {selectUserId} from '../../store/selectors/session';
import {TaskRow} from './TaskRow';

const renderTask = task => <TaskRow task={task} />;
const getTaskDate = task => task.date;

/** The replica holds every open task, so this list needs no connection. */
function OpenTaskList(listProps) {
  const {t} = useTranslation('tasks');
  const today = useToday();
  const {refresh} = useSyncRefresh();
  return (
    <RecordList
      renderRow={renderTask}
      getGroupTitle={task => t(`dueCategories.${getDueCategory(task, today)}`)}
      onRefresh={refresh}
      {...listProps}
    />
  );
}

/** Older tasks are outside the replica, and load page by page. */
function ClosedTaskList({scope, ...listProps}) {
  const userId = useSelector(selectUserId);
  const paging = usePagedRecords('task', scope === 'mine' ? {userId} : {});
  return (
    <PagedRecordList
      paging={paging}
      renderRow={renderTask}
      getDate={getTaskDate}
      {...listProps}
    />
  );
}

/** Also accepts the props of RecordList. */
export function TaskList({scope, stage, ...listProps}) {
  return stage === 'closed' ? (
    <ClosedTaskList scope={scope} {...listProps} />
  ) : (
    <OpenTaskList {...listProps} />
  );
}
