import {createSelector} from '@reduxjs/toolkit';
import {normalizeText} from '../../domain/search';
import {sortBy} from '../../domain/sortBy';
import {selectRecordList} from './records';

// On Hermes localeCompare is a platform call, too slow for thousands of clients.
const selectSortedClients = createSelector(
  [state => selectRecordList(state, 'client')],
  clients => sortBy(clients, client => normalizeText(client.name)),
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
