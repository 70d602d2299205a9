import {openTab, pressButton} from '../steps';

export const companyScreens = {
  users: {
    user: 'admin',
    link: 'users',
    states: {filled: {}, empty: {user: 'newAdmin'}},
  },
  userDetail: {
    user: 'admin',
    link: 'users/{employee}',
    states: {
      filled: {},
      invited: {link: 'users/{invitedUser}'},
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
    },
  },
  company: {user: 'admin', link: 'company', states: {filled: {}}},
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
    states: {filled: {}, timeZoneSheet: {steps: [pressButton('Time zone')]}},
  },
};
