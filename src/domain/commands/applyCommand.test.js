import {applyItems} from './applyCommand';

const USERS = {
  grace: {id: 'grace', name: 'Grace', role: 'manager', managerId: null},
  maya: {id: 'maya', name: 'Maya', role: 'employee', managerId: 'grace'},
};

const createItem = (entity, payload) => ({entity, payload, context: {}});
const createUpdate = fields =>
  createItem('user', {action: 'update', id: 'grace', ...fields});

it('applies the commands in order', () => {
  const items = [createUpdate({name: 'First'}), createUpdate({name: 'Second'})];

  expect(applyItems('user', USERS, items).grace.name).toBe('Second');
});

it("applies a command's effect on other records", () => {
  const items = [createUpdate({role: 'employee'})];

  expect(applyItems('user', USERS, items).maya.managerId).toBeNull();
});

it('removes a record whose command function returns undefined', () => {
  const usersById = applyItems(
    'user',
    USERS,
    [createUpdate()],
    () => undefined,
  );

  expect(Object.keys(usersById)).toEqual(['maya']);
});
