import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {TaskDetailScreen} from '../../screens/tasks/TaskDetailScreen';
import {TaskFormScreen} from '../../screens/tasks/TaskFormScreen';
import {TasksScreen} from '../../screens/tasks/TasksScreen';
import {selectNewTasks, selectOpenTaskCount} from '../../store/selectors/task';

const useBadgeCount = () => useSelector(selectNewTasks).length;

function useCaption() {
  const {t} = useTranslation('tasks');
  return t('openCount', {count: useSelector(selectOpenTaskCount)});
}

const MENU_ENTRY = {labelKey: 'tasks:title', icon: 'clipboard-check-outline'};

export const taskRoutes = [
  {
    name: ROUTES.tasks,
    component: TasksScreen,
    path: 'tasks',
    tab: {...MENU_ENTRY, activeIcon: 'clipboard-check', useBadgeCount},
    tile: {...MENU_ENTRY, tone: 'accent', useCaption},
  },
  {name: ROUTES.taskForm, component: TaskFormScreen, path: 'tasks/new'},
  {name: ROUTES.taskDetail, component: TaskDetailScreen, path: 'tasks/:taskId'},
];
