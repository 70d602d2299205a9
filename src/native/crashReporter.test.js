import Client from '@bugsnag/core/client';
import {createCrashReporter} from './crashReporter';

const API_KEY = '0123456789abcdef0123456789abcdef';
const USER = {id: 'user-1', role: 'employee', email: 'maya@example.com'};
const TOKEN_SECRET = 'Zk3v9Qw1Lx7TnB2cYh5RmA8sDe4UgJ6pKo0iVf_-tNq';
const TOKEN = `01957f3c-8a41-7c02-9e55-3b1d6f0a2c47.${TOKEN_SECRET}`;
const SELFIE_URI = 'file:///data/cache/captures/selfie-1.jpg';
const CHECK_IN = {
  checkInLat: 48.137154,
  checkInLng: -11.576124,
  selfieUri: SELFIE_URI,
};

// Bugsnag's own JavaScript client, with the native delivery replaced by an array.
function createFixture() {
  const reports = [];
  const Bugsnag = new Client({apiKey: API_KEY, logger: null});
  Bugsnag._setDelivery(() => ({
    sendEvent: ({events}) =>
      reports.push(JSON.parse(JSON.stringify(events[0]))),
  }));
  Bugsnag.start = ({onBreadcrumb, onError}) => {
    Bugsnag.addOnBreadcrumb(onBreadcrumb);
    Bugsnag.addOnError(onError);
  };
  const crashReporter = createCrashReporter(Bugsnag, API_KEY);
  crashReporter.setUser(USER);
  return {Bugsnag, crashReporter, reports};
}

function createCheckInReport() {
  const {Bugsnag, crashReporter, reports} = createFixture();
  const request = {headers: {Authorization: `Bearer ${TOKEN}`}, data: CHECK_IN};
  Bugsnag.leaveBreadcrumb('Console output', {fix: CHECK_IN}, 'log');
  Bugsnag.leaveBreadcrumb('XMLHttpRequest failed', request, 'request');
  const cause = new Error(`Cannot open ${SELFIE_URI} with ${TOKEN}`, {
    cause: request,
  });

  crashReporter.reportError(
    new Error(
      `${USER.email} at 48.137154,-11.576124: ${JSON.stringify(CHECK_IN)}`,
      {cause},
    ),
  );
  return JSON.stringify(reports[0]);
}

test.each([
  ['latitude', '137154'],
  ['longitude', '576124'],
  ['photo', 'selfie-1'],
  ['token', TOKEN_SECRET],
  ['email', 'maya@'],
])('a report made during a check-in holds no %s', (_, sensitiveText) => {
  expect(createCheckInReport()).not.toContain(sensitiveText);
});

test('identifies the user by id and role only', () => {
  const {crashReporter, reports} = createFixture();

  crashReporter.reportError(new Error('Failed'));

  expect(reports[0].user).toEqual({id: 'user-1'});
  expect(reports[0].metaData).toEqual({user: {role: 'employee'}});
});

test('identifies nobody after sign-out', () => {
  const {crashReporter, reports} = createFixture();
  crashReporter.setUser(null);

  crashReporter.reportError(new Error('Failed'));

  expect(reports[0].user).toEqual({});
  expect(reports[0].metaData).toEqual({user: {}});
});

test('keeps a message that holds nothing sensitive', () => {
  const {crashReporter, reports} = createFixture();

  crashReporter.reportError(new Error("Cannot read property 'lat' of null"));

  expect(reports[0].exceptions[0].errorMessage).toBe(
    "Cannot read property 'lat' of null",
  );
});

test('does not call Bugsnag without an API key', () => {
  const callLibrary = jest.fn();
  const Bugsnag = {
    start: callLibrary,
    setUser: callLibrary,
    notify: callLibrary,
  };
  const crashReporter = createCrashReporter(Bugsnag, '');

  crashReporter.setUser(USER);
  crashReporter.reportError(new Error('Failed'));

  expect(callLibrary).not.toHaveBeenCalled();
});
