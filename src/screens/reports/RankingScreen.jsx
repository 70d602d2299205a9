import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, SectionHeader} from '../../components';
import {QueryList} from '../../components/lists/QueryList';
import {useFormatters} from '../../hooks/useFormatters';
import {RANKING_ROWS} from './rankingRows';
import {useRankingQuery} from './reportQueries';
import {useReportPeriod} from './useReportPeriod';

const getKey = item => String(item.rank);

export function RankingScreen({route}) {
  const {t} = useTranslation('reports');
  const {formatDateRange} = useFormatters();
  const name =
    Object.keys(RANKING_ROWS).find(key => key === route.params.name) ??
    'clients';
  const {period, linkParams} = useReportPeriod(route.params);
  const query = useRankingQuery(name, linkParams);
  const {items = [], totalCount = 0} = query.data ?? {};
  const RankingRow = RANKING_ROWS[name];

  return (
    <Screen
      title={t(`${name}.title`)}
      layout="fill"
      toolbar={
        <SectionHeader
          title={
            name === 'unvisitedClients'
              ? t('unvisitedClients.order')
              : formatDateRange(period.from, period.to)
          }
          detail={
            totalCount > items.length &&
            t('firstItems', {itemCount: items.length, totalCount})
          }
        />
      }>
      <QueryList
        query={query}
        records={items}
        getKey={getKey}
        renderRow={item => <RankingRow {...item} />}
        emptyState={
          <EmptyState
            icon="chart-bar"
            title={t(`${name}.empty`)}
            message={t(`${name}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
