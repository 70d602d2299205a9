import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, Card, ListRow} from '../../components';
import {SYNC_PROBLEM_STYLES} from '../../constants/syncProblems';
import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {selectPendingCount} from '../../store/selectors/queue';
import {
  selectSyncProblem,
  selectSyncStatus,
} from '../../store/selectors/syncStatus';

export function SyncStatusCard() {
  const {t} = useTranslation('sync');
  const {isRefreshing, refresh} = useSyncRefresh();
  const heading = useStatusHeading();
  const timing = useSyncTiming();

  return (
    <Card>
      <ListRow {...heading} subtitle={timing} />
      <Button
        variant="outline"
        isCompact
        label={t('status.syncNow')}
        isLoading={isRefreshing}
        onPress={refresh}
      />
    </Card>
  );
}

function useStatusHeading() {
  const {t} = useTranslation('sync');
  const problem = useSelector(selectSyncProblem);
  const pendingCount = useSelector(selectPendingCount);

  if (problem) {
    return {
      ...SYNC_PROBLEM_STYLES[problem],
      title: t(`problems.${problem}.title`),
    };
  }
  return pendingCount > 0
    ? {icon: 'cloud-sync-outline', tone: 'info', title: t('status.sending')}
    : {
        icon: 'cloud-check-outline',
        tone: 'success',
        title: t('status.connected'),
      };
}

function useSyncTiming() {
  const {t} = useTranslation('sync');
  const {formatRecentTime} = useFormatters();
  const timeMs = useCurrentTime(SECOND_MS);
  const {lastSyncedAtMs, nextAttemptAtMs} = useSelector(selectSyncStatus);
  const problem = useSelector(selectSyncProblem);

  const lastSync = t('status.lastSynced', {
    time: formatRecentTime(lastSyncedAtMs),
  });
  // Reconnecting syncs at once, whatever the scheduled attempt.
  if (nextAttemptAtMs === null || problem === 'offline') {
    return lastSync;
  }
  const delayMs = Math.max(nextAttemptAtMs - timeMs, SECOND_MS);
  const nextAttempt =
    delayMs < MINUTE_MS
      ? t('status.nextTryInSeconds', {count: Math.floor(delayMs / SECOND_MS)})
      : t('status.nextTryInMinutes', {count: Math.round(delayMs / MINUTE_MS)});
  return `${lastSync} · ${nextAttempt}`;
}
