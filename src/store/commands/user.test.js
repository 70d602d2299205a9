import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {selectRecord} from '../selectors/records';
import {completeDeletion} from './deletionRequest';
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

test('completeDeletion shows the user as erased before it syncs', async () => {
  const user = createUser({email: 'luis@example.com'});
  const context = await createTestContext({
    role: 'admin',
    records: {user: [user]},
  });
  await context.setOnline(false);

  await context.dispatch(completeDeletion({id: 'request', userId: user.id}));

  expect(context.select(selectRecord, 'user', user.id)).toMatchObject({
    active: false,
    email: null,
    erasedAt: '2027-03-10T10:00:00.000Z',
  });
});
