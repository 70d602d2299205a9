import {useTranslation} from 'react-i18next';
import {StatCard, StatRow} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {AttendanceCard} from './AttendanceCard';
import {CollectionsByMethod, SalesByTypeCard, VisitShares} from './breakdowns';
import {EmployeeSection} from './EmployeeSection';
import {MetricCard} from './MetricCard';
import {RankingSection} from './RankingSection';
import {TrendChart} from './TrendChart';
import {useMetricFormatter} from './useMetricFormatter';

export function ReportSections({queries, period, linkParams}) {
  const {t} = useTranslation('reports');
  const {formatDistance, formatMoney, formatNumber} = useFormatters();
  const formatMetric = useMetricFormatter();
  const isTeamReport = useIsSupervisor() && !linkParams.userId;
  const report = queries.summary.data;
  const {days, totals} = report;
  const cardProps = {report, period};
  const renderRanking = name => (
    <RankingSection name={name} query={queries[name]} linkParams={linkParams} />
  );

  return (
    <>
      <MetricCard metric="netSales" formatValue={formatMoney} {...cardProps}>
        <TrendChart metric="netSales" formatValue={formatMoney} days={days} />
      </MetricCard>
      <StatRow>
        <StatCard
          icon="cash"
          tone="success"
          value={formatMetric('collectedAmount', totals)}
          label={t('metrics.collectedAmount')}
        />
        <StatCard
          icon="store-check-outline"
          tone="info"
          value={formatMetric('orderShare', totals)}
          label={t('metrics.orderShare')}
        />
      </StatRow>
      {isTeamReport && (
        <EmployeeSection report={report} linkParams={linkParams} />
      )}
      <SalesByTypeCard sales={report.salesByType} />
      {renderRanking('clients')}
      {renderRanking('products')}
      <MetricCard
        metric="collectedAmount"
        formatValue={formatMoney}
        {...cardProps}>
        <CollectionsByMethod report={report} />
      </MetricCard>
      <MetricCard metric="visitCount" formatValue={formatNumber} {...cardProps}>
        <TrendChart
          metric="visitCount"
          formatValue={formatNumber}
          days={days}
        />
        <VisitShares figures={totals} />
      </MetricCard>
      <AttendanceCard
        attendance={totals.attendance}
        isTeamReport={isTeamReport}
        linkParams={linkParams}
      />
      <MetricCard
        metric="distanceM"
        formatValue={formatDistance}
        {...cardProps}
      />
      {renderRanking('unvisitedClients')}
    </>
  );
}
