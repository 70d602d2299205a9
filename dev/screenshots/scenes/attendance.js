import {LARGE_TEXT, OFFLINE, REQUEST_STATES} from '../conditions';
import {fillField, openTab, pressButton} from '../steps';

export const attendanceScreens = {
  attendance: {
    user: 'employee',
    link: 'attendance',
    states: {
      filled: {},
      end: {isScrolledToEnd: true},
      team: {user: 'manager'},
      teamEmpty: {user: 'newAdmin'},
      teamNoResults: {user: 'admin', steps: [fillField('Find', 'zzz')]},
      teamOffline: {...OFFLINE, user: 'manager'},
      teamLargeText: {...LARGE_TEXT, user: 'manager'},
      empty: {user: 'newEmployee'},
      daySheet: {steps: [pressButton(/, 16 March:/)]},
      leaveDaySheet: {steps: [pressButton(/, 12 March:/)]},
      futureDaySheet: {steps: [pressButton(/, 23 March:/)]},
      autoEndedDaySheet: {
        user: 'employeeAutoEnded',
        steps: [pressButton(/, 16 March:/)],
      },
      offline: OFFLINE,
      largeText: LARGE_TEXT,
    },
  },
  userAttendance: {
    user: 'manager',
    link: 'attendance/{employee}',
    states: {filled: {}, ...REQUEST_STATES},
  },
  leaveForm: {
    user: 'employee',
    link: 'leave/new',
    states: {
      empty: {},
      filled: {link: 'leave/new?date=2027-03-23'},
      dateSheet: {steps: [pressButton('From')]},
      largeText: LARGE_TEXT,
      invalid: {
        link: 'leave/new?date=2027-03-12',
        isSubmitted: true,
      },
    },
  },
  leaveDetail: {
    user: 'employee',
    states: {
      pending: {user: 'manager', link: 'leave/{teamLeave}'},
      notFound: {link: 'leave/{employee}'},
      largeText: {...LARGE_TEXT, user: 'manager', link: 'leave/{teamLeave}'},
      rejected: {link: 'leave/{rejectedLeave}'},
      cancelSheet: {
        link: 'leave/{pendingLeave}',
        steps: [pressButton('Cancel leave')],
      },
    },
  },
  approvals: {
    user: 'manager',
    link: 'approvals',
    states: {
      filled: {},
      upcoming: {steps: [openTab(/^Upcoming/)]},
      all: {steps: [openTab('All')]},
      empty: {user: 'newManager'},
      approveSheet: {steps: [pressButton(/^Approve leave/)]},
      rejectSheet: {steps: [pressButton(/^Reject leave/)]},
      largeText: LARGE_TEXT,
    },
  },
  holidays: {
    user: 'admin',
    link: 'company/holidays',
    states: {
      filled: {},
      empty: {user: 'newAdmin'},
      removeSheet: {steps: [pressButton(/^Remove/)]},
    },
  },
  holidayForm: {
    user: 'admin',
    link: 'company/holidays/new',
    states: {empty: {}, invalid: {isSubmitted: true}},
  },
};
