import {useSelector} from 'react-redux';
import {selectHasReplica} from '../../store/selectors/syncStatus';
import {InitialDownloadScreen} from './InitialDownloadScreen';

/** Inside it, the current user, the company and a schedule always exist. */
export function InitialDownloadGate({children}) {
  return useSelector(selectHasReplica) ? children : <InitialDownloadScreen />;
}
