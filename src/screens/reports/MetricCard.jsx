import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, Row, StatusChip} from '../../components';
import {countPeriodDays} from '../../domain/reportPeriod';
import {calculateChange} from '../../domain/reports';
import {useFormatters} from '../../hooks/useFormatters';

// A smaller change would be shown as 0%.
const MIN_VISIBLE_CHANGE = 0.005;

const DIRECTION_STYLES = {
  up: {icon: 'arrow-up', tone: 'success'},
  down: {icon: 'arrow-down', tone: 'error'},
  level: {icon: 'equal', tone: 'neutral'},
};

/** One total of `report` with its change from the previous period, above `children`. */
export function MetricCard({metric, formatValue, report, period, children}) {
  const {t} = useTranslation('reports');
  const {formatDateRange} = useFormatters();
  const value = report.totals[metric];
  const change = calculateChange(value, report.previousTotals[metric]);
  // More distance is neither good nor bad, and today is still catching up.
  const isNeutral =
    metric === 'distanceM' || (period.type === 'today' && change < 0);
  return (
    <Card>
      <View>
        <AppText role="heading" color="textSecondary">
          {`${t(`metrics.${metric}`)} · ${formatDateRange(period.from, period.to)}`}
        </AppText>
        <Row gap="md" rowGap="xs" isWrapping>
          <AppText variant="headline" numberOfLines={1} adjustsFontSizeToFit>
            {formatValue(value)}
          </AppText>
          {change !== null && (
            <ChangeChip change={change} period={period} isNeutral={isNeutral} />
          )}
        </Row>
      </View>
      {children}
    </Card>
  );
}

function getDirection(change) {
  if (Math.abs(change) < MIN_VISIBLE_CHANGE) {
    return 'level';
  }
  return change > 0 ? 'up' : 'down';
}

function ChangeChip({change, period, isNeutral}) {
  const {t} = useTranslation('reports');
  const {formatDateRange, formatPercent} = useFormatters();
  const direction = getDirection(change);
  const {icon, tone} = DIRECTION_STYLES[direction];
  const previousPeriod = t(`previousPeriods.${period.type}`, {
    count: countPeriodDays(period),
    dates: formatDateRange(period.previousFrom, period.previousTo),
  });
  const percent = formatPercent(Math.abs(change));
  return (
    <StatusChip
      icon={icon}
      tone={isNeutral ? 'neutral' : tone}
      label={t(`change.${direction}`, {percent, previousPeriod})}
    />
  );
}
