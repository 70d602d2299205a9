import {nanoid} from '@reduxjs/toolkit';
import {fetchChanges} from '../api/sync';
import {isApplied} from '../domain/syncItems';
import {baseApi} from '../store/baseApi';
import {selectQueueItems} from '../store/selectors/queue';
import {itemsConfirmed} from '../store/slices/queue';
import {recordsChanged, replicaReplaced} from '../store/slices/records';
import {pullCompleted, syncStatusChanged} from '../store/slices/syncStatus';

/**
 * Keeps the replica's position in the feed.
 *
 * @param {import('../storage/createUserStorage').ReplicaPointer | null} storedPointer
 */
export function createChangePuller(context, storedPointer) {
  const {adapters, apiClient, store, userId, userStorage} = context;
  let replicaId = storedPointer?.replicaId;
  let cursor = storedPointer?.cursor;
  // Not null during an initial download, which a later pull resumes.
  let downloadedChanges = null;
  // An earlier process can have left a partial or a replaced replica.
  let hasUnusedReplicas = true;

  const createPointer = page => ({
    replicaId,
    cursor: page.cursor,
    pulledAtMs: adapters.clock.getTime(),
  });

  async function saveIncrementalPage(page) {
    const pointer = createPointer(page);
    await userStorage.saveReplicaChanges(replicaId, page.changes, pointer);
    cursor = page.cursor;
    store.dispatch(recordsChanged(page.changes));
  }

  async function startDownload() {
    replicaId = nanoid();
    cursor = undefined;
    downloadedChanges = [];
    // Cached photos can belong to users who are no longer visible.
    await adapters.files
      .clearDownloads(userId)
      .catch(adapters.crashReporter.reportError);
  }

  // The previous replica stays in use until the last page moves the pointer.
  async function saveDownloadPage(page) {
    const pointer = page.hasMore ? null : createPointer(page);
    await userStorage.saveReplicaChanges(replicaId, page.changes, pointer);
    cursor = page.cursor;
    downloadedChanges = downloadedChanges.concat(page.changes);
    store.dispatch(
      syncStatusChanged({downloadedRecordCount: downloadedChanges.length}),
    );
    if (pointer) {
      await completeDownload();
    }
  }

  async function completeDownload() {
    store.dispatch(replicaReplaced({replicaId, changes: downloadedChanges}));
    // Cached responses can hold data that the user may no longer see.
    store.dispatch(baseApi.util.resetApiState());
    downloadedChanges = null;
    hasUnusedReplicas = true;
    await removeUnusedReplicas();
  }

  async function removeUnusedReplicas() {
    if (hasUnusedReplicas) {
      await userStorage.removeReplicasExcept(replicaId);
      hasUnusedReplicas = false;
    }
  }

  async function confirmAppliedItems() {
    const items = selectQueueItems(store.getState()).filter(isApplied);
    if (items.length > 0) {
      await userStorage.removeItems(items);
      store.dispatch(itemsConfirmed(items));
    }
  }

  async function savePage(page) {
    if (page.requiresReset) {
      await startDownload();
    }
    await (downloadedChanges
      ? saveDownloadPage(page)
      : saveIncrementalPage(page));
  }

  /**
   * Reads the feed to its end. It must not run concurrently with itself or with
   * a push.
   *
   * @param {object} [firstPage] The page after `getCursor()`, if the last push
   *   has returned it.
   */
  async function pullChanges(firstPage) {
    await removeUnusedReplicas();
    let page = firstPage ?? (await fetchChanges(apiClient, cursor));
    await savePage(page);
    while (page.hasMore) {
      page = await fetchChanges(apiClient, cursor);
      await savePage(page);
    }
    await confirmAppliedItems();
    store.dispatch(pullCompleted());
  }

  return {getCursor: () => cursor, pullChanges};
}
