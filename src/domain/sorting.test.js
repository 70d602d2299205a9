import {sortByName} from './sorting';

test('sorts names regardless of case and accents', () => {
  const records = [{name: 'Zoe'}, {name: 'Óscar'}, {name: 'ana'}];

  expect(sortByName(records)).toEqual([
    {name: 'ana'},
    {name: 'Óscar'},
    {name: 'Zoe'},
  ]);
});
