import {LARGE_TEXT, OFFLINE, REQUEST_STATES} from '../conditions';
import {
  chooseCsvFile,
  fillField,
  openTab,
  pressButton,
  setServerFault,
  setServerFaultAfter,
} from '../steps';

const CHOOSE_CLIENT_FILE = chooseCsvFile([
  'Customer;Address;Lat;Lng',
  'Café Aurora;2 Mill Lane;48,01;11,02',
  'Northgate Grocers;88 North Avenue;48,02;11,01',
  'Parkside Deli;14 Park Road;north;11',
]);
const CHOOSE_USER_FILE = chooseCsvFile([
  'Name;Email;Role',
  'Luis Soto;luis@bluewater.example;Manager',
  'Ines Prado;ines@bluewater.example;Employee',
]);
const OPEN_PREVIEW = pressButton('See preview');
const START_IMPORT = pressButton(/^Import \d/);

export const reportScreens = {
  reports: {
    user: 'manager',
    link: 'reports',
    states: {
      filled: {},
      end: {isScrolledToEnd: true},
      today: {steps: [openTab('Today')]},
      orderTypes: {topHeading: 'By order type'},
      collections: {topHeading: 'Collected'},
      month: {steps: [openTab('Month')]},
      custom: {steps: [openTab('Custom')]},
      metricSheet: {steps: [pressButton(/^Rank by/)]},
      employee: {user: 'employee'},
      empty: {user: 'newAdmin'},
      largeText: LARGE_TEXT,
      ...REQUEST_STATES,
    },
  },
  userReport: {
    user: 'manager',
    link: 'reports/employees/{employee}',
    states: {filled: {}},
  },
  employeeRanking: {
    user: 'manager',
    link: 'reports/employees',
    states: {
      filled: {},
      noResults: {steps: [fillField('Find', 'zzz')]},
      largeText: LARGE_TEXT,
      ...REQUEST_STATES,
    },
  },
  ranking: {
    user: 'manager',
    link: 'reports/rankings/clients',
    states: {
      filled: {},
      products: {link: 'reports/rankings/products'},
      unvisited: {link: 'reports/rankings/unvisitedClients'},
      empty: {user: 'newAdmin'},
      ...REQUEST_STATES,
    },
  },
  export: {
    user: 'manager',
    link: 'export',
    states: {filled: {}, offline: OFFLINE, largeText: LARGE_TEXT},
  },
  clientImport: {
    user: 'admin',
    link: 'import/clients',
    states: {
      file: {},
      columns: {steps: [CHOOSE_CLIENT_FILE]},
      columnSheet: {steps: [CHOOSE_CLIENT_FILE, pressButton('Name')]},
      preview: {steps: [CHOOSE_CLIENT_FILE, OPEN_PREVIEW]},
      uploading: {
        user: 'newAdmin',
        isIsolated: true,
        steps: [
          CHOOSE_CLIENT_FILE,
          OPEN_PREVIEW,
          setServerFault('timeout'),
          START_IMPORT,
        ],
      },
      result: {
        user: 'importingAdmin',
        steps: [CHOOSE_CLIENT_FILE, OPEN_PREVIEW, START_IMPORT],
      },
      error: {steps: [chooseCsvFile(['Customer;Address'])]},
      largeText: LARGE_TEXT,
      offline: {...OFFLINE, user: 'manager'},
    },
  },
  productImport: {
    user: 'admin',
    link: 'import/products',
    states: {
      file: {},
      decimalMark: {
        steps: [chooseCsvFile(['Product;Price', 'Cooler;1.250']), OPEN_PREVIEW],
      },
      saving: {
        user: 'importingAdmin',
        isIsolated: true,
        steps: [
          chooseCsvFile(['Product;Price', 'Cooler;125']),
          OPEN_PREVIEW,
          setServerFault('responseTimeout'),
          START_IMPORT,
        ],
      },
    },
  },
  userImport: {
    user: 'admin',
    link: 'import/users',
    states: {
      file: {},
      preview: {steps: [CHOOSE_USER_FILE, OPEN_PREVIEW]},
      unchanged: {
        steps: [
          chooseCsvFile(['Name;Email', 'Luis Soto;luis@bluewater.example']),
          OPEN_PREVIEW,
        ],
      },
      downloading: {
        user: 'importingAdmin',
        isIsolated: true,
        steps: [
          chooseCsvFile(['Name;Email', 'Ines Prado;ines@example.com']),
          OPEN_PREVIEW,
          setServerFaultAfter('imports/users', 'timeout'),
          START_IMPORT,
        ],
      },
    },
  },
};
