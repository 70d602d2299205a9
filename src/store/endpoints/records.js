import {baseApi} from '../baseApi';
import {selectSyncStatus} from '../selectors/syncStatus';
import {pageReceived} from '../slices/records';

export const LIST_PATHS = {
  dispatch: '/dispatches',
  leaveRequest: '/leave-requests',
  order: '/orders',
  payment: '/payments',
  task: '/tasks',
  visit: '/visits',
};

/**
 * Call it before a request. The returned function puts the response's records
 * into the record tables.
 */
export function createRecordReceiver({dispatch, getState}) {
  const getReplicaId = () => selectSyncStatus(getState()).replicaId;
  const replicaIdAtRequest = getReplicaId();
  return (entity, records) => {
    // A response requested before a reset can hold records that are now hidden.
    if (getReplicaId() === replicaIdAtRequest) {
      dispatch(pageReceived({entity, records}));
    }
  };
}

/** The records go into the record tables; the cache keeps their ids and the cursor. */
async function fetchPage({queryArg, pageParam}, api, _options, sendRequest) {
  const {entity, filters} = queryArg;
  const receiveRecords = createRecordReceiver(api);
  const {data, error} = await sendRequest({
    url: LIST_PATHS[entity],
    params: {...filters, cursor: pageParam},
  });
  if (error) {
    return {error};
  }
  receiveRecords(entity, data.items);
  return {
    data: {nextCursor: data.nextCursor, ids: data.items.map(({id}) => id)},
  };
}

async function fetchRecord({entity, id}, api, _options, sendRequest) {
  const receiveRecords = createRecordReceiver(api);
  const {data, error} = await sendRequest({
    url: `${LIST_PATHS[entity]}/${encodeURIComponent(id)}`,
  });
  if (error) {
    return {error};
  }
  receiveRecords(entity, [data]);
  return {data: null};
}

export const recordsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listRecords: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      queryFn: fetchPage,
    }),
    getRecord: build.query({queryFn: fetchRecord}),
  }),
});
