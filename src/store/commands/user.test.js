import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {updateUser} from './user';

test('updateUser sends only the changed fields', async () => {
  const user = createUser({name: 'Luis Soto', email: 'luis@example.com'});
  const context = await createTestContext({
    role: 'admin',
    records: {user: [user]},
  });

  await context.dispatch(
    updateUser(user, {name: 'Luis Soto', role: 'manager'}, 'en'),
  );

  expect(context.server.appliedItems[0].payload).toEqual({
    action: 'update',
    id: user.id,
    role: 'manager',
    language: 'en',
  });
});
