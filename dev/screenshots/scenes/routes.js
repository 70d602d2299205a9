import {
  LARGE_TEXT,
  LOADING,
  NO_MAP,
  OFFLINE,
  SERVER_ERROR,
} from '../conditions';
import {fillField, pressButton, toggleCheckbox} from '../steps';

export const routeScreens = {
  dispatches: {
    user: 'employee',
    link: 'dispatches',
    states: {
      filled: {},
      team: {user: 'manager'},
      empty: {user: 'newEmployee'},
      teamEmpty: {user: 'newManager'},
      personSheet: {user: 'manager', steps: [pressButton('Person')]},
      offline: {...OFFLINE, user: 'manager'},
      largeText: {...LARGE_TEXT, user: 'manager'},
    },
  },
  dispatchDetail: {
    user: 'employee',
    link: 'dispatches/{activeDispatch}',
    states: {
      filled: {},
      manager: {user: 'manager'},
      completed: {link: 'dispatches/{completedDispatch}'},
      noMap: {...NO_MAP, user: 'manager'},
      loading: {...LOADING, user: 'manager', link: 'dispatches/{employee}'},
      error: {...SERVER_ERROR, user: 'manager', link: 'dispatches/{employee}'},
      skipSheet: {steps: [pressButton('Skip')]},
      cancelSheet: {user: 'manager', steps: [pressButton('Cancel dispatch')]},
      largeText: LARGE_TEXT,
    },
  },
  dispatchMap: {
    user: 'manager',
    link: 'dispatches/{activeDispatch}/map',
    states: {filled: {}, offline: OFFLINE},
  },
  dispatchStop: {
    user: 'employee',
    states: {
      closed: {link: 'dispatches/{completedDispatch}/stops/1'},
      pending: {link: 'dispatches/{activeDispatch}/stops/6'},
      largeText: {...LARGE_TEXT, link: 'dispatches/{activeDispatch}/stops/6'},
    },
  },
  dispatchForm: {
    user: 'manager',
    link: 'dispatches/new',
    states: {
      empty: {},
      replanned: {
        link: 'dispatches/{completedDispatch}',
        steps: [pressButton('Plan again')],
      },
      invalid: {isSubmitted: true},
      stopSheet: {steps: [pressButton('Add stops'), toggleCheckbox(/./)]},
    },
  },
  visitPlans: {
    user: 'manager',
    link: 'visit-plans',
    states: {
      filled: {},
      empty: {user: 'managerWithoutTeam'},
      noResults: {user: 'admin', steps: [fillField('Find', 'zzz')]},
    },
  },
  visitPlan: {
    user: 'manager',
    link: 'visit-plans/{employee}',
    states: {
      filled: {},
      empty: {user: 'newEmployee', link: 'visit-plans'},
      largeText: LARGE_TEXT,
    },
  },
  weekdayPlan: {
    user: 'manager',
    link: 'visit-plans/{employee}/3',
    states: {
      filled: {},
      empty: {link: 'visit-plans/{employee}/7'},
      readOnly: {user: 'employee'},
      optimized: {steps: [pressButton('Shortest route')]},
      largeText: {...LARGE_TEXT, isScrolledToEnd: true},
      copySheet: {steps: [pressButton('Copy a day')]},
      stopMenuSheet: {steps: [pressButton(/^Move or remove/)]},
    },
  },
  todayRoute: {
    user: 'employee',
    link: 'route',
    states: {
      filled: {},
      end: {isScrolledToEnd: true},
      empty: {user: 'newEmployee'},
      largeText: LARGE_TEXT,
    },
  },
};
