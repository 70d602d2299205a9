import {LARGE_TEXT, LOADING, OFFLINE, SERVER_ERROR} from '../conditions';
import {
  corruptSelfie,
  fillField,
  pressButton,
  rejectSyncItems,
  startSession,
} from '../steps';

const SAVE_TASK = [
  fillField('Title', 'Pick up the new price lists'),
  pressButton('Save task'),
];
const ADD_TASK = [...SAVE_TASK, pressButton(/^Sync status/)];
const ADD_REJECTED_TASK = [rejectSyncItems('assigneeInactive'), ...ADD_TASK];
const TASK_FORM = {link: 'tasks/new', isIsolated: true};

export const systemScreens = {
  launch: {
    user: 'newEmployee',
    states: {
      loading: {settings: {deviceFault: 'keychainTimeout'}},
      error: {settings: {deviceFault: 'keychainError'}},
    },
  },
  crashRecovery: {
    user: 'newManager',
    link: 'client-form',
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
      signOutSheet: {
        ...TASK_FORM,
        ...OFFLINE,
        steps: [
          ...SAVE_TASK,
          pressButton('Open profile'),
          pressButton('Sign out'),
        ],
      },
      rejected: {...TASK_FORM, steps: ADD_REJECTED_TASK},
      rejectedOnHome: {
        ...TASK_FORM,
        steps: [rejectSyncItems('assigneeInactive'), ...SAVE_TASK],
      },
      corruptPhoto: {
        user: 'employeeInOtherCompany',
        link: 'start-day',
        steps: [
          pressButton('Take selfie'),
          pressButton('Take photo'),
          corruptSelfie(),
          pressButton('Confirm and start'),
          pressButton(/^Sync status/),
        ],
      },
      largeText: {...TASK_FORM, ...LARGE_TEXT, steps: ADD_REJECTED_TASK},
      discardSheet: {
        ...TASK_FORM,
        steps: [...ADD_REJECTED_TASK, pressButton(/^Discard/)],
      },
    },
  },
};
