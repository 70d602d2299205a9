import {
  canDeactivateUser,
  getUserStatus,
  listManagerCandidates,
  listReports,
} from './users';

const createUser = (id, overrides) => ({
  id,
  role: 'employee',
  managerId: null,
  active: true,
  joinedOn: '2027-01-01',
  ...overrides,
});
const getIds = users => users.map(user => user.id);

const admin = createUser('admin', {role: 'admin'});
const director = createUser('director', {role: 'manager'});
const manager = createUser('manager', {role: 'manager', managerId: 'director'});
const employee = createUser('employee', {managerId: 'manager'});
const users = [employee, manager, director, admin];

test.each([
  [{}, 'active'],
  [{joinedOn: null}, 'invited'],
  [{active: false}, 'deactivated'],
  [{active: false, joinedOn: null}, 'deactivated'],
])('a user with %j is %s', (overrides, expectedStatus) => {
  expect(getUserStatus(createUser('user', overrides))).toBe(expectedStatus);
});

test('reports include indirect reports', () => {
  expect(getIds(listReports(users, 'director'))).toEqual([
    'employee',
    'manager',
  ]);
});

describe('listManagerCandidates', () => {
  test('offers every manager and admin to a new user', () => {
    expect(getIds(listManagerCandidates(users))).toEqual([
      'manager',
      'director',
      'admin',
    ]);
  });

  test('omits the user and their reports', () => {
    expect(getIds(listManagerCandidates(users, 'director'))).toEqual(['admin']);
  });

  test('omits a deactivated manager', () => {
    expect(
      listManagerCandidates([{...manager, active: false}], 'employee'),
    ).toEqual([]);
  });
});

describe('canDeactivateUser', () => {
  test('refuses the only admin while other users remain', () => {
    expect(canDeactivateUser(users, 'admin')).toBe(false);
  });

  test('refuses an admin whose replacement has not joined', () => {
    const invitedAdmin = createUser('invited', {role: 'admin', joinedOn: null});

    expect(canDeactivateUser([admin, invitedAdmin], 'admin')).toBe(false);
  });

  test('allows one of two admins', () => {
    expect(
      canDeactivateUser(
        [admin, createUser('second', {role: 'admin'})],
        'admin',
      ),
    ).toBe(true);
  });

  test('allows the last active user', () => {
    expect(
      canDeactivateUser([admin, {...employee, active: false}], 'admin'),
    ).toBe(true);
  });
});
