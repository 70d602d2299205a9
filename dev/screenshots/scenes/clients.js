import {CITY_CENTER} from '../../streetGrid';
import {
  LARGE_TEXT,
  LOADING,
  NO_GPS_SIGNAL,
  NO_MAP,
  OFFLINE,
  PERMISSIONS_BLOCKED,
  REQUEST_STATES,
  SERVER_ERROR,
} from '../conditions';
import {fillField, openTab, pressButton} from '../steps';

const TAKE_SELFIE = [pressButton('Take selfie'), pressButton('Take photo')];

// Offline, so that the visit reaches no other scene.
const FLAGGED_CHECK_IN = {
  user: 'employeeBetweenVisits',
  link: 'check-in/{client}',
  isIsolated: true,
  settings: {
    isOffline: true,
    position: {...CITY_CENTER, accuracyM: 180, mocked: true},
  },
};

export const clientScreens = {
  clients: {
    user: 'employee',
    link: 'clients',
    states: {
      filled: {},
      manager: {user: 'manager'},
      map: {steps: [openTab('Map')]},
      noMap: NO_MAP,
      archived: {user: 'manager', steps: [openTab('Archived')]},
      noResults: {steps: [fillField('Search clients', 'zzz')]},
      empty: {user: 'newAdmin'},
      emptyEmployee: {user: 'newEmployee'},
      emptyArchive: {user: 'newAdmin', steps: [openTab('Archived')]},
      largeText: LARGE_TEXT,
    },
  },
  clientDetail: {
    user: 'employee',
    link: 'clients/{client}',
    states: {
      filled: {},
      inVisit: {link: 'clients/{openVisitClient}'},
      manager: {user: 'manager'},
      end: {user: 'manager', isScrolledToEnd: true},
      archived: {user: 'manager', link: 'clients/{archivedClient}'},
      noPin: {user: 'manager', link: 'clients/{unpinnedClient}'},
      archiveSheet: {user: 'manager', steps: [pressButton('Archive client')]},
      loading: {...LOADING, user: 'manager', isScrolledToEnd: true},
      error: {...SERVER_ERROR, user: 'manager', isScrolledToEnd: true},
      offline: OFFLINE,
      notFound: {user: 'newEmployee'},
      largeText: LARGE_TEXT,
    },
  },
  clientForm: {
    user: 'manager',
    link: 'client-form',
    states: {
      empty: {},
      invalid: {isSubmitted: true},
      end: {link: 'client-form/{client}', isScrolledToEnd: true},
      denied: {
        ...PERMISSIONS_BLOCKED,
        steps: [pressButton('Use my position')],
        isScrolledToEnd: true,
      },
      largeText: {...LARGE_TEXT, link: 'client-form/{client}'},
    },
  },
  clientVisits: {
    user: 'manager',
    link: 'clients/{client}/visits',
    states: {
      filled: {},
      empty: {link: 'clients/{archivedClient}/visits'},
      ...REQUEST_STATES,
    },
  },
  visits: {
    user: 'employee',
    link: 'visits',
    states: {
      filled: {},
      team: {user: 'manager'},
      filtered: {user: 'manager', link: 'visits?userId={employee}'},
      noResults: {link: 'visits?clientId={archivedClient}'},
      empty: {user: 'newEmployee'},
      emptyTeam: {user: 'newManager'},
      loading: {...LOADING, user: 'manager'},
      error: {...SERVER_ERROR, user: 'manager'},
      offline: OFFLINE,
      largeText: LARGE_TEXT,
    },
  },
  visitDetail: {
    user: 'employee',
    link: 'visits/{closedVisit}',
    states: {
      open: {link: 'visits/{openVisit}'},
      closed: {user: 'manager'},
      noPin: {user: 'admin', link: 'visits/{unpinnedClientVisit}'},
      flagged: {...FLAGGED_CHECK_IN, steps: TAKE_SELFIE, isSubmitted: true},
      photoViewer: {steps: [pressButton('Open selfie')]},
      photoViewerOffline: {...OFFLINE, steps: [pressButton('Open selfie')]},
      loading: {...LOADING, user: 'manager'},
      error: {...SERVER_ERROR, user: 'manager'},
      offline: OFFLINE,
      largeText: {...LARGE_TEXT, link: 'visits/{openVisit}'},
    },
  },
  checkIn: {
    user: 'employeeBetweenVisits',
    link: 'check-in/{client}',
    states: {
      clientList: {link: 'check-in'},
      filled: {steps: TAKE_SELFIE},
      atClient: {link: 'check-in', steps: [pressButton(/\d m$/)]},
      invalid: {isSubmitted: true},
      simulatedLocation: FLAGGED_CHECK_IN,
      clientSheet: {steps: [pressButton(/^Change/)]},
      noPin: {link: 'check-in/{unpinnedClient}'},
      loading: NO_GPS_SIGNAL,
      denied: PERMISSIONS_BLOCKED,
      visitOpen: {user: 'employee'},
      offDuty: {user: 'employeeNotStarted'},
      largeText: {...LARGE_TEXT, steps: TAKE_SELFIE},
    },
  },
  checkOut: {
    user: 'employee',
    link: 'visits/{openVisit}/check-out',
    states: {
      filled: {},
      closed: {link: 'visits/{closedVisit}/check-out'},
      largeText: LARGE_TEXT,
    },
  },
};
