import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SYNC_PROBLEM_STYLES} from '../constants/syncProblems';
import {selectFailedCount, selectPendingCount} from '../store/selectors/queue';
import {selectSyncProblem} from '../store/selectors/syncStatus';

/** The most urgent fact about syncing, as a short `label`, `icon` and `tone`. */
export function useSyncSummary() {
  const {t} = useTranslation('sync');
  const failedCount = useSelector(selectFailedCount);
  const pendingCount = useSelector(selectPendingCount);
  const problem = useSelector(selectSyncProblem);

  if (failedCount > 0) {
    const label = t('summary.failed', {count: failedCount});
    return {label, icon: 'alert-circle-outline', tone: 'error'};
  }
  if (pendingCount > 0) {
    const label = t('summary.pending', {count: pendingCount});
    return {label, icon: 'cloud-upload-outline', tone: 'warning'};
  }
  if (problem) {
    return {
      label: t(`problems.${problem}.summary`),
      ...SYNC_PROBLEM_STYLES[problem],
    };
  }
  return {
    label: t('summary.synced'),
    icon: 'cloud-check-outline',
    tone: 'success',
  };
}
