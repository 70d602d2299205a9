import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {selectAssignableUsers} from './user';

test('a manager can assign work only to themselves and their active reports', async () => {
  const director = createUser({name: 'Daniel', role: 'manager'});
  const manager = createUser({
    name: 'Grace',
    role: 'manager',
    managerId: director.id,
  });
  const report = createUser({name: 'Ana', managerId: manager.id});
  const formerReport = createUser({
    name: 'Luis',
    managerId: manager.id,
    active: false,
  });

  const context = await createTestContext({
    user: manager,
    records: {user: [director, report, formerReport]},
  });

  expect(context.select(selectAssignableUsers).map(user => user.name)).toEqual([
    'Ana',
    'Grace',
  ]);
});
