import {LARGE_TEXT, OFFLINE} from '../conditions';
import {fillField, openTab, pressButton} from '../steps';

export const taskScreens = {
  tasks: {
    user: 'employee',
    link: 'tasks',
    states: {
      filled: {},
      done: {steps: [openTab(/^Done/)]},
      team: {user: 'manager'},
      inProgress: {steps: [openTab(/^In progress/)]},
      empty: {user: 'newEmployee'},
      offline: OFFLINE,
      largeText: LARGE_TEXT,
    },
  },
  taskDetail: {
    user: 'employee',
    link: 'tasks/{openTask}',
    states: {
      open: {},
      done: {link: 'tasks/{doneTask}'},
      endSheet: {
        ...OFFLINE,
        isIsolated: true,
        steps: [pressButton('Start task'), pressButton('End task')],
      },
      cancelSheet: {user: 'manager', steps: [pressButton('Cancel task')]},
      largeText: LARGE_TEXT,
    },
  },
  taskForm: {
    user: 'manager',
    link: 'tasks/new?scope=team',
    states: {
      empty: {user: 'employee'},
      invalid: {isSubmitted: true},
      assigneeSheet: {steps: [pressButton('Assigned to')]},
      largeText: LARGE_TEXT,
      dateSheet: {steps: [pressButton('Due date')]},
      discardSheet: {
        steps: [fillField('Title', 'Count stock'), pressButton('Back')],
      },
    },
  },
};
