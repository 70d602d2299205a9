import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, SearchField} from '../../components';
import {QueryList} from '../../components/lists/QueryList';
import {createSearch} from '../../domain/search';
import {useFormatters} from '../../hooks/useFormatters';
import {EmployeeRow} from './EmployeeRow';
import {MetricHeader} from './MetricHeader';
import {NoActivityState} from './NoActivityState';
import {useSummaryQuery} from './reportQueries';
import {useEmployeeRanking} from './useEmployeeRanking';
import {useReportPeriod} from './useReportPeriod';

const searchEntries = createSearch(entry => [entry.name]);

export function EmployeeRankingScreen({route}) {
  const {t} = useTranslation('reports');
  const {formatDateRange} = useFormatters();
  const [searchText, setSearchText] = useState('');
  const {period, linkParams} = useReportPeriod(route.params);
  const query = useSummaryQuery(period);
  const {entries, metric, setMetric} = useEmployeeRanking(
    query.data,
    route.params?.metric,
  );

  return (
    <Screen
      title={t('employees.title')}
      layout="fill"
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('team:search')}
          />
          <MetricHeader
            title={formatDateRange(period.from, period.to)}
            metric={metric}
            onChange={setMetric}
          />
        </>
      }>
      <QueryList
        query={query}
        records={searchEntries(entries, searchText)}
        renderRow={entry => (
          <EmployeeRow entry={entry} metric={metric} linkParams={linkParams} />
        )}
        isFiltered={searchText !== ''}
        emptyState={<NoActivityState />}
      />
    </Screen>
  );
}
