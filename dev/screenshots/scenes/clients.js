import {NO_GPS_SIGNAL, OFFLINE, PERMISSIONS_BLOCKED} from '../conditions';
import {fillField, openTab, pressButton} from '../steps';

export const clientScreens = {
  clients: {
    user: 'employee',
    link: 'clients',
    states: {
      filled: {},
      manager: {user: 'manager'},
      map: {steps: [openTab('Map')]},
      noResults: {steps: [fillField('Search clients', 'zzz')]},
      empty: {user: 'newAdmin'},
      emptyEmployee: {user: 'newEmployee'},
    },
  },
  clientDetail: {
    user: 'employee',
    link: 'clients/{client}',
    states: {
      filled: {},
      end: {user: 'manager', isScrolledToEnd: true},
      archived: {user: 'manager', link: 'clients/{archivedClient}'},
      noPin: {user: 'manager', link: 'clients/{unpinnedClient}'},
      archiveSheet: {user: 'manager', steps: [pressButton('Archive client')]},
      offline: OFFLINE,
      notFound: {user: 'newEmployee'},
    },
  },
  clientForm: {
    user: 'manager',
    link: 'client-form',
    states: {
      empty: {},
      invalid: {isSubmitted: true},
      end: {link: 'client-form/{client}', isScrolledToEnd: true},
    },
  },
  clientVisits: {
    user: 'manager',
    link: 'clients/{client}/visits',
    states: {filled: {}, empty: {link: 'clients/{archivedClient}/visits'}},
  },
  visits: {
    user: 'employee',
    link: 'visits',
    states: {
      filled: {},
      team: {user: 'manager'},
      filtered: {user: 'manager', link: 'visits?userId={employee}'},
      empty: {user: 'newEmployee'},
    },
  },
  visitDetail: {
    user: 'employee',
    link: 'visits/{closedVisit}',
    states: {
      open: {link: 'visits/{openVisit}'},
      closed: {user: 'manager'},
      noPin: {user: 'admin', link: 'visits/{unpinnedClientVisit}'},
      photoViewer: {steps: [pressButton('Open selfie')]},
      offline: OFFLINE,
    },
  },
  checkIn: {
    user: 'employeeBetweenVisits',
    link: 'check-in/{client}',
    states: {
      clientList: {link: 'check-in'},
      filled: {steps: [pressButton('Take selfie'), pressButton('Take photo')]},
      clientSheet: {steps: [pressButton(/^Change/)]},
      noPin: {link: 'check-in/{unpinnedClient}'},
      loading: NO_GPS_SIGNAL,
      denied: PERMISSIONS_BLOCKED,
      visitOpen: {user: 'employee'},
      offDuty: {user: 'employeeNotStarted'},
    },
  },
  checkOut: {
    user: 'employee',
    link: 'visits/{openVisit}/check-out',
    states: {filled: {}, closed: {link: 'visits/{closedVisit}/check-out'}},
  },
};
