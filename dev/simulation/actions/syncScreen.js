import {
  findItemsWithDependents,
  isRejected,
} from '../../../src/domain/syncItems';
import {
  discardItems,
  retryItems,
  syncNow,
} from '../../../src/store/commands/queue';
import {selectQueueItems} from '../../../src/store/selectors/queue';
import {selectSyncProblem} from '../../../src/store/selectors/syncStatus';

const requireRejectedItem =
  createThunk =>
  ({itemLog, random, state}) => {
    const items = selectQueueItems(state).filter(isRejected);
    return (
      items.length > 0 &&
      createThunk(random.pickItem(items).id, {items, itemLog})
    );
  };

export const SYNC_SCREEN_ACTIONS = {
  syncNow: ({state}) => selectSyncProblem(state) && syncNow(),

  retryItem: requireRejectedItem((itemId, {items, itemLog}) => {
    findItemsWithDependents(items, [itemId]).forEach(({id}) =>
      itemLog.markDismissed(id),
    );
    return retryItems([itemId]);
  }),

  discardItem: requireRejectedItem((itemId, {itemLog}) => {
    itemLog.markDismissed(itemId);
    return discardItems([itemId]);
  }),
};
