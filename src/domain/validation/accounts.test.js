import {createUserSchema, signInSchema, workScheduleSchema} from './accounts';

test.each([
  [' Maya@Example.com ', true],
  ['maya@example', false],
  ['maya example.com', false],
])('validity of email %j is %s', (email, isValid) => {
  expect(signInSchema.isValidSync({email})).toBe(isValid);
});

test.each([
  [{workStart: '22:00', workEnd: '06:00'}, true],
  [{workEnd: '08:00'}, true],
  [{workEnd: '08:01'}, false],
  [{workEnd: '09:00'}, false],
  [{workingDays: []}, false],
])('validity of a 09:00 schedule with %j is %s', (overrides, isValid) => {
  const schedule = {
    workStart: '09:00',
    workEnd: '17:00',
    timeZone: 'UTC',
    workingDays: [1],
    ...overrides,
  };

  expect(workScheduleSchema.isValidSync(schedule)).toBe(isValid);
});

describe('createUserSchema', () => {
  const validateUser = overrides => () =>
    createUserSchema([{email: 'omar@example.com'}]).validateSync({
      name: 'Maya',
      email: 'maya@example.com',
      ...overrides,
    });

  test("rejects another user's email in any case", () => {
    expect(validateUser({email: 'Omar@Example.com'})).toThrow(
      'users:errors.duplicateEmail',
    );
  });

  test('rejects leftOn before joinedOn', () => {
    expect(
      validateUser({joinedOn: '2027-03-10', leftOn: '2027-03-09'}),
    ).toThrow('users:errors.leftBeforeJoining');
  });
});
