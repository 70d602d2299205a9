import {createTestContext} from '../../../dev/testing/createTestContext';
import {selectQueueItems} from '../selectors/queue';
import {selectDismissals} from '../slices/dismissals';
import {dismissAttentionItem, restoreAttentionItem} from './attentionItem';

const ITEM = {
  id: '5f2e7fca-deb8-5a0f-9843-ba14175a4b1c',
  userId: '019a0000-0000-7000-8000-000000000001',
};

const selectIsDismissed = state =>
  Boolean(selectDismissals(state)[ITEM.id]?.isDismissed);

it('hides an item that is dismissed offline', async () => {
  const context = await createTestContext({role: 'manager'});
  await context.setOnline(false);

  await context.dispatch(dismissAttentionItem(ITEM));

  expect(context.select(selectIsDismissed)).toBe(true);
});

it('keeps an item hidden after its dismissal has left the queue', async () => {
  const context = await createTestContext({role: 'manager'});

  await context.dispatch(dismissAttentionItem(ITEM));

  expect(context.select(selectQueueItems)).toEqual([]);
  expect(context.select(selectIsDismissed)).toBe(true);
});

it('shows an item that is restored offline after a confirmed dismissal', async () => {
  const context = await createTestContext({role: 'manager'});
  await context.dispatch(dismissAttentionItem(ITEM));
  await context.setOnline(false);

  await context.dispatch(restoreAttentionItem(ITEM));

  expect(context.select(selectIsDismissed)).toBe(false);
});

it('shows an item whose dismissal is rejected', async () => {
  const context = await createTestContext({role: 'manager'});
  context.server.rejectItems(() => ({
    code: 'notFound',
    message: 'userId not found',
  }));

  await context.dispatch(dismissAttentionItem(ITEM));

  expect(context.select(selectIsDismissed)).toBe(false);
});
