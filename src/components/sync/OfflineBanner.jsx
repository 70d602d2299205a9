import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SYNC_PROBLEM_STYLES} from '../../constants/syncProblems';
import {selectPendingCount} from '../../store/selectors/queue';
import {selectSyncProblem} from '../../store/selectors/syncStatus';
import {Banner} from '../feedback/Banner';

/** Says why the phone is not syncing and how much is waiting. */
export function OfflineBanner() {
  const {t} = useTranslation('sync');
  const problem = useSelector(selectSyncProblem);
  const pendingCount = useSelector(selectPendingCount);

  if (!problem) {
    return null;
  }
  return (
    <Banner
      {...SYNC_PROBLEM_STYLES[problem]}
      message={t(`problems.${problem}.banner`)}
      detail={pendingCount > 0 && t('summary.pending', {count: pendingCount})}
    />
  );
}
