import {
  LARGE_TEXT,
  NO_GPS_SIGNAL,
  OFFLINE,
  PERMISSIONS_BLOCKED,
  REQUEST_STATES,
} from '../conditions';
import {pressButton} from '../steps';

export const homeScreens = {
  home: {
    user: 'employee',
    states: {
      inVisit: {},
      end: {isScrolledToEnd: true},
      betweenVisits: {user: 'employeeBetweenVisits'},
      notStarted: {user: 'employeeNotStarted'},
      ended: {user: 'employeeEnded'},
      autoEnded: {user: 'employeeAutoEnded'},
      empty: {user: 'newEmployee'},
      otherPhone: {deviceId: 'second'},
      offline: OFFLINE,
      denied: PERMISSIONS_BLOCKED,
      largeText: LARGE_TEXT,
      endDaySheet: {steps: [pressButton('End day')]},
    },
  },
  dashboard: {
    user: 'manager',
    states: {
      filled: {},
      end: {isScrolledToEnd: true},
      empty: {user: 'newManager'},
      setup: {user: 'newAdmin'},
      largeText: LARGE_TEXT,
      ...REQUEST_STATES,
    },
  },
  attention: {
    user: 'manager',
    link: 'attention',
    states: {filled: {}, empty: {user: 'newAdmin'}, ...REQUEST_STATES},
  },
  more: {
    user: 'employee',
    link: 'more',
    states: {employee: {}, admin: {user: 'admin'}, largeText: LARGE_TEXT},
  },
  startDay: {
    user: 'newEmployee',
    link: 'start-day',
    states: {
      filled: {},
      loading: NO_GPS_SIGNAL,
      disclosure: {settings: {permissions: {location: 'denied'}}},
      denied: PERMISSIONS_BLOCKED,
      dayEnded: {user: 'employeeEnded'},
    },
  },
  camera: {
    user: 'newEmployee',
    link: 'new-payment',
    states: {
      selfie: {link: 'start-day', steps: [pressButton('Take selfie')]},
      receiptReview: {
        steps: [pressButton('Photograph receipt'), pressButton('Take photo')],
      },
      denied: {
        ...PERMISSIONS_BLOCKED,
        steps: [pressButton('Photograph receipt')],
      },
    },
  },
  transferTracking: {
    user: 'employee',
    deviceId: 'second',
    link: 'transfer-tracking',
    states: {filled: {}},
  },
  correctDayEnd: {
    user: 'employeeAutoEnded',
    link: 'end-time/2027-03-16',
    states: {filled: {}, timeSheet: {steps: [pressButton(/I finished at/)]}},
  },
};
