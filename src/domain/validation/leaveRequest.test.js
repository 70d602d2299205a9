import vectors from '../../../test-vectors/leaveOverlap.json';
import {createLeaveRequestSchema} from './leaveRequest';

/** Resolves to the last segment of the message key, or to null for valid dates. */
function getErrorCode({fromDate, toDate}, ownRequests = []) {
  const schema = createLeaveRequestSchema({
    ownRequests,
    formatDateRange: String,
  });
  return schema
    .validate({type: 'casual', fromDate, toDate, reason: 'Family visit'})
    .then(
      () => null,
      error => error.message.split('.').at(-1),
    );
}

it.each(vectors.cases)('$name', async ({expectedCode, ...dates}) => {
  expect(await getErrorCode(dates, vectors.requests)).toBe(expectedCode);
});

it.each([
  ['accepts one day', '2027-01-01', null],
  ['accepts 366 days', '2028-01-01', null],
  ['rejects 367 days', '2028-01-02', 'tooLong'],
  ['rejects a toDate before fromDate', '2026-12-31', 'endsBeforeStart'],
])('%s', async (_name, toDate, expectedCode) => {
  expect(await getErrorCode({fromDate: '2027-01-01', toDate})).toBe(
    expectedCode,
  );
});
