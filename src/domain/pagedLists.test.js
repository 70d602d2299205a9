import {filterListRecords} from './pagedLists';

const RECORDS = [
  {id: 'queued', status: 'draft'},
  {id: 'outdated', status: 'submitted', isPaged: true},
  {id: 'loaded', status: 'submitted', isPaged: true},
  {id: 'older', status: 'submitted'},
];

function listIds(overrides) {
  const list = {filters: {}, endsAtLastPage: false, ...overrides};
  return filterListRecords(RECORDS, list).map(record => record.id);
}

it('keeps the records whose fields equal the filters', () => {
  expect(listIds({filters: {status: 'draft'}})).toEqual(['queued']);
});

it('keeps every paged record until the first page is loaded', () => {
  expect(listIds({})).toEqual(['queued', 'outdated', 'loaded', 'older']);
});

it('leaves out a paged record that the pages no longer contain', () => {
  expect(listIds({loadedIds: ['loaded']})).toEqual([
    'queued',
    'loaded',
    'older',
  ]);
});

it('leaves out the replica records beyond the last page', () => {
  expect(listIds({loadedIds: ['loaded'], endsAtLastPage: true})).toEqual([
    'queued',
    'loaded',
  ]);
});
