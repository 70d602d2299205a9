import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {selectRecord} from '../selectors/records';
import {completeDeletion} from './deletionRequest';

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
