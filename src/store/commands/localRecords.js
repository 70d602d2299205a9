import {recordsChanged} from '../slices/records';

const saveLocalChanges =
  changes =>
  async (dispatch, _getState, {userStorage}) => {
    await userStorage.saveLocalChanges(changes);
    dispatch(recordsChanged(changes));
  };

/** Creates or replaces a record of one of `LOCAL_ENTITIES`. */
export const saveLocalRecord = (entity, record) =>
  saveLocalChanges([{entity, id: record.id, record}]);

export const removeLocalRecords = (entity, ids) =>
  saveLocalChanges(ids.map(id => ({entity, id, record: null})));

/** Persists a small JSON value until sign-out; `selectUserValue` reads it. */
export const saveUserValue = (name, value) =>
  saveLocalRecord('userValue', {id: name, value});
