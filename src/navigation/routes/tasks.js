import {ROUTES} from '../../constants/routes';
import {TaskDetailScreen} from '../../screens/tasks/TaskDetailScreen';
import {TaskFormScreen} from '../../screens/tasks/TaskFormScreen';
import {
  TasksScreen,
  useNewTaskCount,
  useTasksCaption,
} from '../../screens/tasks/TasksScreen';

const MENU_ENTRY = {labelKey: 'tasks:title', icon: 'clipboard-check-outline'};

export const taskRoutes = [
  {
    name: ROUTES.tasks,
    getComponent: () => TasksScreen,
    path: 'tasks',
    tab: {
      ...MENU_ENTRY,
      activeIcon: 'clipboard-check',
      useBadgeCount: useNewTaskCount,
    },
    tile: {...MENU_ENTRY, tone: 'accent', useCaption: useTasksCaption},
  },
  {
    name: ROUTES.taskForm,
    getComponent: () => TaskFormScreen,
    path: 'tasks/new',
  },
  {
    name: ROUTES.taskDetail,
    getComponent: () => TaskDetailScreen,
    path: 'tasks/:taskId',
  },
];
