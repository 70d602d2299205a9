import {baseApi} from '../baseApi';
import {selectSyncStatus} from '../selectors/syncStatus';
import {pageReceived} from '../slices/records';

const LIST_PATHS = {
  dispatch: '/dispatches',
  leaveRequest: '/leave-requests',
  order: '/orders',
  payment: '/payments',
  task: '/tasks',
  visit: '/visits',
};

/** The records go into the record tables; the cache keeps only the cursor. */
async function fetchPage({queryArg, pageParam}, api, _options, sendRequest) {
  const {entity, filters} = queryArg;
  const getReplicaId = () => selectSyncStatus(api.getState()).replicaId;
  const replicaIdAtRequest = getReplicaId();
  const {data, error} = await sendRequest({
    url: LIST_PATHS[entity],
    params: {...filters, cursor: pageParam},
  });
  if (error) {
    return {error};
  }
  // A page requested before a reset can hold records that are now hidden.
  if (getReplicaId() === replicaIdAtRequest) {
    api.dispatch(pageReceived({entity, records: data.items}));
  }
  return {data: {nextCursor: data.nextCursor}};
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
  }),
});
