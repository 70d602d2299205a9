import {LARGE_TEXT, OFFLINE, REQUEST_STATES} from '../conditions';
import {openTab, pressButton} from '../steps';

export const attendanceScreens = {
  attendance: {
    user: 'employee',
    link: 'attendance',
    states: {
      filled: {},
      team: {user: 'manager'},
      empty: {user: 'newEmployee'},
      daySheet: {steps: [pressButton(/, 16 March:/)]},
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
    states: {empty: {}},
  },
};
