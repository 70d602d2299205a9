import {useSelector} from 'react-redux';
import {selectRecordList} from '../store/selectors/records';

/** The records of `entity` with their queued commands applied, unordered. */
export function useRecordList(entity) {
  return useSelector(state => selectRecordList(state, entity));
}
