import {LOADING, OFFLINE, SERVER_ERROR} from '../conditions';
import {fillField, pressButton, rejectSyncItems, startSession} from '../steps';

const ADD_TASK = [
  fillField('Title', 'Pick up the new price lists'),
  pressButton('Save task'),
  pressButton(/^Sync status/),
];
const ADD_REJECTED_TASK = [rejectSyncItems('assigneeInactive'), ...ADD_TASK];
const TASK_FORM = {link: 'tasks/new', isIsolated: true};

export const systemScreens = {
  launch: {
    states: {
      loading: {settings: {deviceFault: 'keychainTimeout'}},
      error: {settings: {deviceFault: 'keychainError'}},
    },
  },
  crashRecovery: {
    user: 'newManager',
    link: 'team',
    states: {error: {settings: {deviceFault: 'mapCrash'}}},
  },
  initialDownload: {
    isIsolated: true,
    steps: [startSession('employee')],
    states: {loading: LOADING, error: SERVER_ERROR, offline: OFFLINE},
  },
  sync: {
    user: 'newEmployee',
    link: 'sync',
    states: {
      empty: {},
      error: SERVER_ERROR,
      offline: {...TASK_FORM, ...OFFLINE, steps: ADD_TASK},
      rejected: {...TASK_FORM, steps: ADD_REJECTED_TASK},
      discardSheet: {
        ...TASK_FORM,
        steps: [...ADD_REJECTED_TASK, pressButton(/^Discard/)],
      },
    },
  },
};
