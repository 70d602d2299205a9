import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {createDispatchRecord} from '../../../dev/testing/dispatchRecords';
import {selectClientStops, selectCurrentDispatches} from './dispatch';

async function selectIds(selector, argument, dispatchOverrides) {
  const context = await createTestContext({
    user: createUser({id: 'employee'}),
    records: {dispatch: dispatchOverrides.map(createDispatchRecord)},
  });
  return context.select(selector, argument).map(({id}) => id);
}

it("selects today's and overdue dispatches, those in progress first", async () => {
  const ids = await selectIds(selectCurrentDispatches, '2027-03-10', [
    {id: 'today'},
    {id: 'overdue', date: '2027-03-09', status: 'inProgress'},
    {id: 'past', date: '2027-03-09', status: 'completed'},
    {id: 'cancelled', status: 'cancelled'},
    {id: 'future', date: '2027-03-11'},
  ]);

  expect(ids).toEqual(['overdue', 'today']);
});

it("selects a client's stops without those that were cancelled", async () => {
  const ids = await selectIds(selectClientStops, 'client2', [
    {id: 'planned'},
    {id: 'cancelled', status: 'cancelled'},
  ]);

  expect(ids).toEqual(['planned:2']);
});
