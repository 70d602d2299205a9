import {createSelector} from '@reduxjs/toolkit';
import {ROLES} from '../../constants/roles';
import {selectRecordList, selectUserValue} from './records';
import {selectCurrentUser} from './session';

export const SETUP_HIDDEN_KEY = 'isSetupHidden';

const countRecords = (state, entity) => selectRecordList(state, entity).length;

/** The steps of setting up a company. Only an admin can invite. */
export const selectSetupSteps = createSelector(
  [
    state => selectCurrentUser(state).role === ROLES.admin,
    state => countRecords(state, 'user') > 1,
    state => countRecords(state, 'client') > 0,
    state => countRecords(state, 'product') > 0,
  ],
  (isAdmin, hasTeam, hasClients, hasProducts) => [
    ...(isAdmin ? [{name: 'team', isDone: hasTeam}] : []),
    {name: 'clients', isDone: hasClients},
    {name: 'products', isDone: hasProducts},
  ],
);

export const selectIsSetupOpen = state =>
  !selectUserValue(state, SETUP_HIDDEN_KEY) &&
  selectSetupSteps(state).some(step => !step.isDone);

/** Whether the setup is open and nobody but the current user has joined. */
export const selectIsCompanyNew = state =>
  selectIsSetupOpen(state) &&
  selectRecordList(state, 'user').filter(user => user.joinedOn).length === 1;
