import {LARGE_TEXT, OFFLINE} from '../conditions';
import {pressButton, toggleCheckbox} from '../steps';

export const routeScreens = {
  dispatches: {
    user: 'employee',
    link: 'dispatches',
    states: {
      filled: {},
      team: {user: 'manager'},
      empty: {user: 'newEmployee'},
      emptyTeam: {user: 'newManager'},
    },
  },
  dispatchDetail: {
    user: 'employee',
    link: 'dispatches/{activeDispatch}',
    states: {
      filled: {},
      manager: {user: 'manager'},
      completed: {link: 'dispatches/{completedDispatch}'},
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
    },
  },
  dispatchForm: {
    user: 'manager',
    link: 'dispatches/new',
    states: {
      empty: {},
      invalid: {isSubmitted: true},
      stopSheet: {steps: [pressButton('Add stops'), toggleCheckbox(/./)]},
    },
  },
  visitPlans: {
    user: 'manager',
    link: 'visit-plans',
    states: {filled: {}, empty: {user: 'newAdmin'}},
  },
  visitPlan: {
    user: 'manager',
    link: 'visit-plans/{employee}',
    states: {filled: {}},
  },
  weekdayPlan: {
    user: 'manager',
    link: 'visit-plans/{employee}/3',
    states: {
      filled: {},
      empty: {link: 'visit-plans/{employee}/7'},
      readOnly: {user: 'employee'},
      copySheet: {steps: [pressButton('Copy a day')]},
      stopMenuSheet: {steps: [pressButton(/^Move or remove/)]},
    },
  },
  todayRoute: {
    user: 'employee',
    link: 'route',
    states: {filled: {}, empty: {user: 'newEmployee'}},
  },
};
