import {METRIC_GETTERS} from '../../domain/reports';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns `formatMetric(metric, figures)` for the keys of `METRIC_GETTERS`. */
export function useMetricFormatter() {
  const {
    formatDistance,
    formatDuration,
    formatNumber,
    formatPercent,
    formatWholeMoney,
  } = useFormatters();
  const formatters = {
    netSales: formatWholeMoney,
    collectedAmount: formatWholeMoney,
    visitCount: formatNumber,
    orderShare: formatPercent,
    planAdherence: formatPercent,
    confirmedDurationMs: formatDuration,
    autoEndedDurationMs: formatDuration,
    lateCount: formatNumber,
    absentCount: formatNumber,
    distanceM: formatDistance,
  };
  return (metric, figures) => {
    const value = METRIC_GETTERS[metric](figures);
    return value === null ? '–' : formatters[metric](value);
  };
}
