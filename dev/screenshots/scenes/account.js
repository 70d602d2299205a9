import {LARGE_TEXT, OFFLINE} from '../conditions';
import {fillField, pressButton, startSession} from '../steps';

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
    },
  },
  profile: {
    user: 'employee',
    link: 'profile',
    states: {
      filled: {},
      longName: {user: 'employeeEnded'},
      languageSheet: {steps: [pressButton(/Language/)]},
      themeSheet: {steps: [pressButton(/Theme/)]},
      otherPhonesSheet: {steps: [pressButton(/Sign out other phones/)]},
      deletionSheet: {steps: [pressButton(/Request data deletion/)]},
      signOutBlockedSheet: {steps: [pressButton('Sign out')]},
      signOutSheet: {user: 'manager', steps: [pressButton('Sign out')]},
    },
  },
  privacy: {
    user: 'employee',
    link: 'profile/privacy',
    states: {filled: {}, end: {isScrolledToEnd: true}},
  },
};
