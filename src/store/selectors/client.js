import {createSelector} from '@reduxjs/toolkit';
import {sortByName} from '../../domain/sorting';
import {selectRecordList} from './records';

const selectSortedClients = createSelector(
  [state => selectRecordList(state, 'client')],
  sortByName,
);

/** Returns the clients that are not archived, by name. */
export const selectActiveClients = createSelector(
  [selectSortedClients],
  clients => clients.filter(client => !client.archived),
);

export const selectArchivedClients = createSelector(
  [selectSortedClients],
  clients => clients.filter(client => client.archived),
);
