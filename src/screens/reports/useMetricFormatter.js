import {METRIC_GETTERS} from '../../domain/reports';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns `formatMetric(metric, figures)` for the keys of `METRIC_GETTERS`. */
export function useMetricFormatter() {
  const format = useFormatters();
  const formatters = {
    netSales: format.formatWholeMoney,
    collectedAmount: format.formatWholeMoney,
    visitCount: format.formatNumber,
    orderShare: format.formatPercent,
    planAdherence: format.formatPercent,
    confirmedDurationMs: format.formatDuration,
    distanceM: format.formatDistance,
  };
  return (metric, figures) => {
    const value = METRIC_GETTERS[metric](figures);
    return value === null ? '–' : formatters[metric](value);
  };
}
