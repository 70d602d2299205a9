import {useTranslation} from 'react-i18next';
import {countStops, isDispatchOverdue} from '../../domain/dispatches';
import {useWorkDate} from '../../hooks/useWorkDate';

/** Returns a dispatch's progress, from 0 to 1 and as text, and the props of a StatusChip per flag. */
export function useDispatchSummary(dispatch) {
  const {t} = useTranslation('dispatches');
  const isOverdue = isDispatchOverdue(dispatch, useWorkDate());
  const {closedCount, skippedCount, totalCount} = countStops(dispatch);

  return {
    progress: closedCount / totalCount,
    progressText: dispatch.startedAt
      ? t('progress', {closedCount, count: totalCount})
      : t('stops:count', {count: totalCount}),
    flagChips: [
      isOverdue && {
        tone: 'error',
        icon: 'clock-alert-outline',
        label: t('flags.overdue'),
      },
      skippedCount > 0 && {
        tone: 'warning',
        label: t('flags.skipped', {count: skippedCount}),
      },
      dispatch.workedAfterCancellation && {
        tone: 'warning',
        label: t('flags.workedAfterCancellation'),
      },
    ].filter(Boolean),
  };
}
