import {createListItems} from './createListItems';

const RECORDS = [
  {id: 'a', date: '2027-03-17'},
  {id: 'b', date: '2027-03-17'},
  {id: 'c', date: '2027-03-16'},
];
const getKey = record => record.id;
const getGroupKey = record => record.date;

it('puts a header before each group', () => {
  expect(createListItems(RECORDS, {getKey, getGroupKey})).toMatchObject([
    {type: 'header', groupKey: '2027-03-17'},
    {key: 'a', isFirst: true, isLast: false},
    {key: 'b', isFirst: false, isLast: true},
    {type: 'header', groupKey: '2027-03-16'},
    {key: 'c', isFirst: true, isLast: true},
  ]);
});

it('makes one card of ungrouped records', () => {
  expect(createListItems(RECORDS, {getKey})).toMatchObject([
    {key: 'a', isFirst: true, isLast: false},
    {key: 'b', isFirst: false, isLast: false},
    {key: 'c', isFirst: false, isLast: true},
  ]);
});
