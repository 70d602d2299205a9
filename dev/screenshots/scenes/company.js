import {LARGE_TEXT} from '../conditions';
import {fillField, openTab, pressButton} from '../steps';

export const companyScreens = {
  users: {
    user: 'admin',
    link: 'users',
    states: {
      filled: {},
      empty: {user: 'newAdmin'},
      noResults: {steps: [fillField('Search', 'zzz')]},
      largeText: LARGE_TEXT,
    },
  },
  userDetail: {
    user: 'admin',
    link: 'users/{employee}',
    states: {
      filled: {},
      invited: {link: 'users/{invitedUser}'},
      invitationResent: {
        link: 'users/{invitedUser}',
        steps: [pressButton('Resend invitation')],
      },
      erased: {link: 'users/{erasedUser}'},
      onlyAdmin: {link: 'users', steps: [pressButton(/^Daniel Reyes/)]},
      largeText: {...LARGE_TEXT, link: 'users/{invitedUser}'},
      deactivated: {link: 'users/{formerUser}'},
      deactivateSheet: {steps: [pressButton('Deactivate user')]},
      withdrawSheet: {
        link: 'users/{invitedUser}',
        steps: [pressButton('Withdraw invitation')],
      },
    },
  },
  userForm: {
    user: 'admin',
    states: {
      empty: {user: 'newAdmin', link: 'users/edit'},
      invalid: {link: 'users/edit', isSubmitted: true},
      managerSheet: {link: 'users/edit', steps: [pressButton('Reports to')]},
      end: {link: 'users/edit/{employee}', isScrolledToEnd: true},
    },
  },
  deletionRequests: {
    user: 'admin',
    link: 'deletion-requests',
    states: {
      filled: {},
      completed: {steps: [openTab(/^Completed/)]},
      empty: {user: 'newAdmin'},
      eraseSheet: {steps: [pressButton(/^Review/)]},
      eraseSheetLargeText: {...LARGE_TEXT, steps: [pressButton(/^Review/)]},
    },
  },
  company: {
    user: 'admin',
    link: 'company',
    states: {
      filled: {},
      end: {user: 'newAdmin', isScrolledToEnd: true},
      largeText: LARGE_TEXT,
    },
  },
  companyForm: {
    user: 'admin',
    link: 'company/edit',
    states: {
      currencyLocked: {},
      currencySheet: {user: 'newAdmin', steps: [pressButton('Currency')]},
    },
  },
  workSchedule: {
    user: 'admin',
    link: 'company/schedule',
    states: {
      filled: {},
      timeZoneSheet: {steps: [pressButton('Time zone')]},
      largeText: LARGE_TEXT,
    },
  },
};
