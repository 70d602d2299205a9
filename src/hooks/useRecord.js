import {useSelector} from 'react-redux';
import {selectRecord} from '../store/selectors/records';

/** The record with its queued commands applied, or `undefined`. */
export function useRecord(entity, id) {
  return useSelector(state => selectRecord(state, entity, id));
}
