import {useSelector} from 'react-redux';
import {selectIsRecordPending} from '../store/selectors/records';

/** Whether the record has a command that the server has not yet answered. */
export function useIsRecordPending(entity, id) {
  return useSelector(state => selectIsRecordPending(state, entity, id));
}
