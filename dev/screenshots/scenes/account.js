import {LARGE_TEXT, OFFLINE} from '../conditions';
import {
  fillField,
  goOffline,
  pressButton,
  revokeSession,
  startSession,
} from '../steps';

const requestCode = email => [
  fillField('Email', email),
  pressButton('Send code'),
];

export const accountScreens = {
  welcome: {states: {filled: {}, largeText: LARGE_TEXT}},
  signIn: {
    link: 'sign-in',
    states: {
      empty: {},
      invalid: {steps: [fillField('Email', 'maya@')], isSubmitted: true},
      offline: {
        ...OFFLINE,
        steps: [fillField('Email', 'maya@example.com')],
        isSubmitted: true,
      },
      deactivated: {
        user: 'newEmployee',
        link: '',
        isIsolated: true,
        steps: [revokeSession('accountDeactivated')],
      },
      largeText: LARGE_TEXT,
    },
  },
  verifyCode: {
    link: 'sign-in',
    states: {
      filled: {
        steps: [
          ...requestCode('maya@example.com'),
          fillField('Sign-in code', '481'),
        ],
      },
      invalid: {
        steps: [
          ...requestCode('luis@example.com'),
          fillField('Sign-in code', '000000'),
        ],
      },
      offline: {
        isIsolated: true,
        steps: [
          ...requestCode('ana@example.com'),
          goOffline(),
          fillField('Sign-in code', '481516'),
        ],
      },
      largeText: {...LARGE_TEXT, steps: requestCode('priya@example.com')},
    },
  },
  companySetup: {
    isIsolated: true,
    states: {invitations: {steps: [startSession('invited')]}},
  },
  createCompany: {
    isIsolated: true,
    states: {
      empty: {steps: [startSession('uninvited')]},
      end: {steps: [startSession('uninvited')], isScrolledToEnd: true},
      invalid: {steps: [startSession('uninvited')], isSubmitted: true},
    },
  },
  profile: {
    user: 'employee',
    link: 'profile',
    states: {
      filled: {},
      end: {isScrolledToEnd: true},
      longName: {user: 'employeeEnded'},
      largeText: LARGE_TEXT,
      languageSheet: {steps: [pressButton(/Language/)]},
      themeSheet: {steps: [pressButton(/Theme/)]},
      otherPhonesSheet: {steps: [pressButton(/Sign out other phones/)]},
      deletionSheet: {steps: [pressButton(/Request data deletion/)]},
      deletionRequested: {
        ...OFFLINE,
        isIsolated: true,
        steps: [pressButton(/Request data deletion/)],
        isSubmitted: true,
        isScrolledToEnd: true,
      },
      signOutBlockedSheet: {steps: [pressButton('Sign out')]},
      signOutSheet: {user: 'manager', steps: [pressButton('Sign out')]},
    },
  },
  privacy: {
    user: 'employee',
    link: 'profile/privacy',
    states: {
      filled: {},
      end: {isScrolledToEnd: true},
      offDuty: {user: 'newEmployee'},
      largeText: LARGE_TEXT,
    },
  },
};
