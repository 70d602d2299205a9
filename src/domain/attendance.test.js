import {createUser} from '../../dev/testing/companyRecords';
import vectors from '../../test-vectors/attendance.json';
import {
  calculateAttendanceTotals,
  deriveAttendanceDays,
  listTeamDays,
} from './attendance';
import {createWorkCalendar} from './workCalendar';

function deriveDays(vector) {
  const {schedules, holidayDates, from, to, now, ...records} = {
    ...vectors.defaults,
    ...vector,
  };
  const calendar = createWorkCalendar(schedules, holidayDates);
  return deriveAttendanceDays(
    {...records, calendar},
    {from, to},
    Date.parse(now),
  );
}

describe('deriveAttendanceDays', () => {
  it.each(vectors.statuses)('$name', vector => {
    const days = deriveDays(vector);

    expect(days.map(day => day.status)).toEqual(vector.expected);
  });
});

describe('calculateAttendanceTotals', () => {
  it.each(vectors.totals)('$name', vector => {
    const days = deriveDays(vector);

    expect(calculateAttendanceTotals(days)).toMatchObject(vector.expected);
  });
});

describe('listTeamDays', () => {
  it.each([
    ['an employee who has not started', 1, {}, 'none'],
    ['an admin who is present', 1, {attendanceRequired: false}, 'present'],
    ['an admin who has not started', 0, {attendanceRequired: false}, 'none'],
    ['a former employee', 0, {leftOn: '2027-03-09'}, 'none'],
    ['an invited user', 0, {joinedOn: null}, 'none'],
  ])('lists %s %i times', (_description, expectedCount, overrides, status) => {
    const days = [{userId: 'user', date: '2027-03-10', status}];

    expect(listTeamDays(days, {user: createUser(overrides)})).toHaveLength(
      expectedCount,
    );
  });
});
