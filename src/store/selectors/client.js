import {createSelector} from '@reduxjs/toolkit';
import {sortByName} from '../../domain/sorting';
import {selectRecordList} from './records';

/** Returns every client, archived or not, by name. */
export const selectClients = createSelector(
  [state => selectRecordList(state, 'client')],
  sortByName,
);

/** Returns the clients that are not archived, by name. */
export const selectActiveClients = createSelector([selectClients], clients =>
  clients.filter(client => !client.archived),
);

export const selectArchivedClients = createSelector([selectClients], clients =>
  clients.filter(client => client.archived),
);
