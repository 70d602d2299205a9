import {
  LARGE_TEXT,
  NO_GPS_SIGNAL,
  OFFLINE,
  PERMISSIONS_BLOCKED,
  REQUEST_STATES,
} from '../conditions';
import {overrideServerTime, pressButton} from '../steps';

export const homeScreens = {
  home: {
    user: 'employee',
    states: {
      inVisit: {},
      end: {isScrolledToEnd: true},
      betweenVisits: {user: 'employeeBetweenVisits'},
      notStarted: {user: 'employeeNotStarted'},
      outsideWorkHours: {user: 'employeeBeforeShift'},
      ended: {user: 'employeeEnded'},
      autoEnded: {user: 'employeeAutoEnded'},
      empty: {user: 'newEmployee'},
      otherPhone: {deviceId: 'second'},
      clockSkew: {
        user: 'employeeNotStarted',
        isIsolated: true,
        steps: [overrideServerTime('2027-03-17T09:35:00Z')],
      },
      offline: OFFLINE,
      denied: PERMISSIONS_BLOCKED,
      trackingAtRisk: {
        settings: {
          permissions: {
            backgroundLocation: 'blocked',
            unrestrictedBattery: 'blocked',
          },
        },
      },
      largeText: LARGE_TEXT,
      endDaySheet: {steps: [pressButton('End day')]},
      endDaySheetLargeText: {...LARGE_TEXT, steps: [pressButton('End day')]},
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
    states: {
      filled: {},
      end: {isScrolledToEnd: true},
      empty: {user: 'newAdmin'},
      largeText: LARGE_TEXT,
      ...REQUEST_STATES,
    },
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
      locationOff: {settings: {permissions: {locationServices: 'blocked'}}},
      largeText: LARGE_TEXT,
      dayEnded: {user: 'employeeEnded'},
      outsideWorkHours: {user: 'employeeBeforeShift'},
    },
  },
  camera: {
    user: 'newEmployee',
    link: 'new-payment',
    states: {
      selfie: {link: 'start-day', steps: [pressButton('Take selfie')]},
      unavailable: {
        settings: {deviceFault: 'noCamera'},
        steps: [pressButton('Photograph receipt')],
      },
      error: {
        settings: {deviceFault: 'cameraError'},
        steps: [pressButton('Photograph receipt')],
      },
      largeText: {
        ...LARGE_TEXT,
        steps: [pressButton('Photograph receipt'), pressButton('Take photo')],
      },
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
    states: {
      filled: {},
      timeSheet: {steps: [pressButton(/I finished at/)]},
      largeText: LARGE_TEXT,
    },
  },
};
