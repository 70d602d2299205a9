import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AddButton,
  FilterChips,
  ScopeTabs,
  Screen,
  SearchField,
  UnderlineTabs,
} from '../../components';
import {MIN_SEARCHABLE_ROW_COUNT} from '../../constants/limits';
import {ROUTES} from '../../constants/routes';
import {createSearch} from '../../domain/search';
import {groupTasksByStage} from '../../domain/tasks';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useScope} from '../../hooks/useScope';
import {
  selectNewTasks,
  selectOpenTaskCount,
  selectOwnTasks,
  selectTeamTasks,
} from '../../store/selectors/task';
import {TaskList} from './TaskList';
import {TasksEmptyState} from './TasksEmptyState';

const searchTasks = createSearch(task => [task.title, task.assigneeName]);

export function TasksScreen({navigation}) {
  const {t} = useTranslation('tasks');
  const isSupervisor = useIsSupervisor();
  const {scope, setScope} = useScope();
  const [stage, setStage] = useState('todo');
  const [query, setQuery] = useState('');
  const tasks = useSelector(
    scope === 'mine' ? selectOwnTasks : selectTeamTasks,
  );
  const tasksByStage = useMemo(() => groupTasksByStage(tasks), [tasks]);
  const stageTasks = tasksByStage[stage];

  // A supervisor's underline tabs choose the scope.
  const StageFilter = isSupervisor ? FilterChips : UnderlineTabs;
  const stageOptions = [
    {value: 'todo', label: t('statuses.todo'), count: tasksByStage.todo.length},
    {
      value: 'inProgress',
      label: t('statuses.inProgress'),
      count: tasksByStage.inProgress.length,
    },
    {value: 'closed', label: t('closedTab')},
  ];
  const isSearchable =
    stageTasks.length >= MIN_SEARCHABLE_ROW_COUNT || query !== '';

  function openForm() {
    setStage('todo');
    navigation.navigate(ROUTES.taskForm, {scope});
  }
  const addAction = {label: t(`add.${scope}`), icon: 'plus', onPress: openForm};

  return (
    <Screen
      title={t('title')}
      layout="fill"
      floatingAction={stageTasks.length > 0 && <AddButton {...addAction} />}
      toolbar={
        <>
          <ScopeTabs value={scope} onChange={setScope} />
          <StageFilter
            options={stageOptions}
            value={stage}
            onChange={setStage}
          />
        </>
      }>
      <TaskList
        key={`${scope}:${stage}`}
        scope={scope}
        stage={stage}
        records={searchTasks(stageTasks, query)}
        isFiltered={query !== ''}
        header={
          isSearchable && (
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t(`search.${scope}`)}
            />
          )
        }
        emptyState={
          <TasksEmptyState
            scope={scope}
            stage={stage}
            hasTasks={tasks.length > 0}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

export function useTasksCaption() {
  const {t} = useTranslation('tasks');
  return t('openCount', {count: useSelector(selectOpenTaskCount)});
}

export function useNewTaskCount() {
  return useSelector(selectNewTasks).length;
}
