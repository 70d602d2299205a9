import {useTranslation} from 'react-i18next';
import {BottomSheet, ListCard, ListRow, SectionHeader} from '../../components';
import {findLegDestination} from '../../domain/timelineTrack';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {POINT_FLAG_STYLES} from './pointFlagStyles';

const LEG_STYLES = {
  tracked: {icon: 'map-marker-path', tone: 'info'},
  shortGap: {icon: 'vector-line', tone: 'neutral'},
  longGap: {icon: 'crosshairs-off', tone: 'neutral'},
  impossibleJump: POINT_FLAG_STYLES.impossibleJump,
};

/** Shows how the estimated distance adds up, and what it leaves out. */
export function DistanceSheet({timeline: {summary, rows}, ...sheetProps}) {
  const {t} = useTranslation('timeline');
  const {formatDistance} = useFormatters();
  const flagRows = rows.filter(row => row.type in POINT_FLAG_STYLES);
  const renderLegs = isCounted =>
    summary.legs
      .filter(leg => leg.isCounted === isCounted)
      .map((leg, index) => (
        <LegRow
          key={index}
          leg={leg}
          destination={findLegDestination(leg, summary.dwellPeriods)}
        />
      ));

  return (
    <BottomSheet
      title={t('distance.title')}
      message={t('distance.message')}
      {...sheetProps}>
      <SectionHeader
        title={t('distance.counted')}
        detail={formatDistance(summary.distanceM)}
      />
      {summary.distanceM > 0 && <ListCard>{renderLegs(true)}</ListCard>}
      <SectionHeader title={t('distance.notCounted')} />
      <ListCard>
        {renderLegs(false)}
        {flagRows.map(({type, points}) => (
          <ListRow
            key={type}
            {...POINT_FLAG_STYLES[type]}
            title={t(`pointFlags.${type}.title`)}
            subtitle={t(`pointFlags.${type}.message`)}
            value={t('pointFlags.count', {count: points.length})}
          />
        ))}
        <ListRow
          icon="radar"
          tone="neutral"
          title={t('distance.drift.title')}
          subtitle={t('distance.drift.message')}
        />
      </ListCard>
    </BottomSheet>
  );
}

function LegRow({leg, destination}) {
  const {t} = useTranslation('timeline');
  const {formatDistance, formatTimeRange} = useFormatters();
  const title = useLegTitle(leg, destination);
  return (
    <ListRow
      {...LEG_STYLES[leg.kind]}
      title={title}
      subtitle={t(`distance.legs.${leg.kind}.message`, {
        times: formatTimeRange(leg.startAt, leg.endAt),
      })}
      value={formatDistance(leg.distanceM)}
    />
  );
}

function useLegTitle(leg, destination) {
  const {t} = useTranslation('timeline');
  const visit = useRecord('visit', destination?.visitId);
  const client = useRecord('client', visit?.clientId);
  if (!destination || leg.kind !== 'tracked') {
    return t(`distance.legs.${leg.kind}.title`);
  }
  return client
    ? t('distance.toClient', {client: client.name})
    : t('distance.toStop');
}
