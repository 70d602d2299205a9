import {LARGE_TEXT, OFFLINE, REQUEST_STATES} from '../conditions';
import {chooseCsvFile, openTab, pressButton, setServerFault} from '../steps';

const CHOOSE_CLIENT_FILE = chooseCsvFile([
  'Customer;Address;Lat;Lng',
  'Café Aurora;2 Mill Lane;48,01;11,02',
  'Northgate Grocers;88 North Avenue;48,02;11,01',
  'Parkside Deli;14 Park Road;north;11',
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
    states: {filled: {}, ...REQUEST_STATES},
  },
  ranking: {
    user: 'manager',
    link: 'reports/rankings/clients',
    states: {filled: {}, empty: {user: 'newAdmin'}, ...REQUEST_STATES},
  },
  export: {
    user: 'manager',
    link: 'export',
    states: {filled: {}, offline: OFFLINE},
  },
  clientImport: {
    user: 'admin',
    link: 'import/clients',
    states: {
      file: {},
      columns: {steps: [CHOOSE_CLIENT_FILE]},
      columnSheet: {steps: [CHOOSE_CLIENT_FILE, pressButton('Name')]},
      preview: {steps: [CHOOSE_CLIENT_FILE, OPEN_PREVIEW]},
      progress: {
        user: 'newAdmin',
        isIsolated: true,
        steps: [
          CHOOSE_CLIENT_FILE,
          OPEN_PREVIEW,
          setServerFault('timeout'),
          START_IMPORT,
        ],
      },
      result: {steps: [CHOOSE_CLIENT_FILE, OPEN_PREVIEW, START_IMPORT]},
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
    },
  },
  userImport: {user: 'admin', link: 'import/users', states: {file: {}}},
};
