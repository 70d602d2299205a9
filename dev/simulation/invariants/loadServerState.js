import {LIST_PATHS} from '../../../src/store/endpoints/records';

async function listAllPages(admin, path, cursor) {
  const {items, nextCursor} = await admin.get(path, {cursor});
  return nextCursor
    ? [...items, ...(await listAllPages(admin, path, nextCursor))]
    : items;
}

/**
 * Reads the whole company as its admin: `records` by entity, and the timeline of
 * each work day. Users' records come from the lists, independently of the feed.
 */
export async function loadServerState({admin, itemLog}) {
  const records = await admin.pullRecords();
  const usedEntities = new Set(itemLog.listItems().map(item => item.entity));
  for (const [entity, path] of Object.entries(LIST_PATHS)) {
    records[entity] = usedEntities.has(entity)
      ? await listAllPages(admin, path)
      : [];
  }
  const timelines = await Promise.all(
    Object.values(itemLog.predictRecords('workDay')).map(({userId, date}) =>
      admin.get(`/users/${userId}/timeline`, {date}),
    ),
  );
  records.workDay = timelines.flatMap(({workDay}) => workDay ?? []);
  return {records, timelines};
}
