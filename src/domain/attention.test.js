import {countItems, listTopItems, removeDismissedItems} from './attention';

const createGroup = (ids, omittedCount = 0) => ({
  items: ids.map(id => ({id})),
  omittedCount,
});

it('removes a group whose items are all dismissed', () => {
  const groups = [createGroup(['late']), createGroup(['void'])];

  expect(removeDismissedItems(groups, {late: {isDismissed: true}})).toEqual([
    createGroup(['void']),
  ]);
});

it('counts the items that the server omitted', () => {
  expect(countItems([createGroup(['late'], 30), createGroup(['void'])])).toBe(
    32,
  );
});

it('lists one item of each kind before a second of any', () => {
  const groups = [
    createGroup(['late1', 'late2', 'late3']),
    createGroup(['void']),
  ];

  expect(listTopItems(groups, 3).map(({id}) => id)).toEqual([
    'late1',
    'void',
    'late2',
  ]);
});
