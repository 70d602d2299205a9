import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, RecordList, Screen} from '../../components';
import {ScreenBannerContext} from '../../components/layout/screenContexts';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useSyncSummary} from '../../hooks/useSyncSummary';
import {selectSyncEntries} from '../../store/selectors/syncEntries';
import {FailedEntry} from './FailedEntry';
import {SyncEntryRow} from './SyncEntryRow';
import {SyncStatusCard} from './SyncStatusCard';

const renderEntry = entry =>
  entry.isFailed ? (
    <FailedEntry entry={entry} />
  ) : (
    <SyncEntryRow entry={entry} />
  );

export function SyncScreen() {
  const {t} = useTranslation('sync');
  const entries = useSelector(selectSyncEntries);
  const {refresh} = useSyncRefresh();

  // The status card says what the offline banner says on other screens.
  return (
    <ScreenBannerContext value={null}>
      <Screen title={t('title')} layout="fill">
        <RecordList
          header={<SyncStatusCard />}
          records={entries}
          renderRow={renderEntry}
          getGroupTitle={entry =>
            t(entry.isFailed ? 'sections.failed' : 'sections.pending')
          }
          onRefresh={refresh}
          emptyState={
            <EmptyState
              icon="cloud-outline"
              badgeIcon="check"
              badgeTone="success"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          }
        />
      </Screen>
    </ScreenBannerContext>
  );
}

export function useSyncCaption() {
  return useSyncSummary().label;
}
