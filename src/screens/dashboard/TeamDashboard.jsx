import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SectionHeader} from '../../components';
import {OutdatedNotice} from '../../components/feedback/OutdatedNotice';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {SECOND_MS} from '../../domain/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {reportsApi} from '../../store/endpoints/reports';
import {selectIsCompanyNew} from '../../store/selectors/setup';
import {AttentionSection} from '../attention/AttentionSection';
import {DashboardSkeleton} from './DashboardSkeleton';
import {TeamStats} from './TeamStats';
import {TeamTodayCard} from './TeamTodayCard';

const MIN_REFETCH_INTERVAL_MS = 3 * SECOND_MS;

/** The team's part of a supervisor's Home. */
export function TeamDashboard() {
  const {t} = useTranslation('dashboard');
  const isCompanyNew = useSelector(selectIsCompanyNew);
  const query = useOnlineQuery(reportsApi.endpoints.getDashboard, undefined, {
    skip: isCompanyNew,
    // The date and the shift change without a command.
    refetchKey: useCurrentTime(),
    minRefetchIntervalMs: MIN_REFETCH_INTERVAL_MS,
  });

  if (isCompanyNew) {
    return null;
  }
  if (!query.data) {
    return query.error ? (
      <>
        <SectionHeader title={t('team.title')} />
        <QueryFallback query={query} />
      </>
    ) : (
      <DashboardSkeleton />
    );
  }
  return (
    <>
      {query.error && <OutdatedNotice query={query} />}
      <TeamTodayCard counts={query.data.team} />
      <TeamStats dashboard={query.data} />
      <AttentionSection />
    </>
  );
}
