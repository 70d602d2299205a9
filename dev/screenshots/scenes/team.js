import {LARGE_TEXT, NO_MAP, OFFLINE, REQUEST_STATES} from '../conditions';
import {fillField, pressButton} from '../steps';

export const teamScreens = {
  team: {
    user: 'manager',
    link: 'team',
    states: {
      filled: {},
      expanded: {steps: [pressButton('Expand the list')]},
      filterSheet: {steps: [pressButton(/^Filter by status/)]},
      noResults: {steps: [fillField('Find', 'zzz')]},
      empty: {user: 'newAdmin'},
      nobodyOnDuty: {user: 'newManager'},
      noMap: NO_MAP,
      denied: {user: 'employee'},
      largeText: LARGE_TEXT,
      ...REQUEST_STATES,
    },
  },
  dayTimeline: {
    user: 'manager',
    link: 'timeline/{employee}/2027-03-16',
    states: {
      filled: {},
      today: {link: 'timeline/{employee}'},
      selectedRow: {steps: [pressButton(/Payment/)]},
      largeMap: {steps: [pressButton('Enlarge map')]},
      missedVisits: {
        user: 'admin',
        link: 'timeline/{erasedUser}/2027-03-16',
        isScrolledToEnd: true,
      },
      distanceSheet: {steps: [pressButton(/Est\. distance/)]},
      empty: {link: 'timeline/{employee}/2027-03-14'},
      erased: {user: 'admin', link: 'timeline/{erasedUser}/2027-03-16'},
      noMap: NO_MAP,
      largeText: LARGE_TEXT,
      ...REQUEST_STATES,
    },
  },
  myDay: {
    user: 'employee',
    link: 'my-day',
    states: {
      filled: {},
      explanationSheet: {steps: [pressButton('Explain this day')]},
      empty: {user: 'newEmployee'},
      offline: OFFLINE,
    },
  },
  timelineViews: {
    user: 'employee',
    link: 'profile/timeline-views',
    states: {filled: {}, empty: {user: 'newEmployee'}, ...REQUEST_STATES},
  },
};
