import {useTranslation} from 'react-i18next';
import {LinkButton, QueryErrorState, Screen} from '../../components';
import {OutdatedNotice} from '../../components/feedback/OutdatedNotice';
import {ROUTES} from '../../constants/routes';
import {hasFigures} from '../../domain/reports';
import {useRecord} from '../../hooks/useRecord';
import {NoActivityState} from './NoActivityState';
import {PeriodPicker} from './PeriodPicker';
import {useReportQueries} from './reportQueries';
import {ReportSections} from './ReportSections';
import {ReportSkeleton} from './ReportSkeleton';
import {useReportPeriod} from './useReportPeriod';

/** The figures of everyone whom the user sees, or with `userId` of one person. */
export function ReportsScreen({navigation, route}) {
  const {t} = useTranslation('reports');
  const userId = route.params?.userId;
  const user = useRecord('user', userId);
  const {period, linkParams, selection, setSelection} = useReportPeriod(
    route.params,
  );
  const {queries, refresh} = useReportQueries(period, userId);
  const {summary} = queries;
  const openExport = () =>
    navigation.navigate(ROUTES.export, {from: period.from, to: period.to});

  return (
    <Screen
      title={user?.name ?? t('title')}
      headerAction={
        !userId && <LinkButton label={t('export')} onPress={openExport} />
      }
      toolbar={<PeriodPicker selection={selection} onChange={setSelection} />}
      onRefresh={refresh}>
      {summary.data && summary.error && <OutdatedNotice query={summary} />}
      {summary.data && hasActivity(summary.data) ? (
        <ReportSections
          queries={queries}
          period={period}
          linkParams={linkParams}
        />
      ) : (
        <ReportPlaceholder query={summary} />
      )}
    </Screen>
  );
}

function hasActivity({totals, salesByType}) {
  return (
    hasFigures(totals) || salesByType.some(({orderCount}) => orderCount > 0)
  );
}

function ReportPlaceholder({query}) {
  if (query.data) {
    return <NoActivityState />;
  }
  return query.error ? <QueryErrorState query={query} /> : <ReportSkeleton />;
}
