import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../components';
import {ClientDistanceMap} from '../../components/clients/ClientDistanceMap';
import {useStopFlagChips} from '../../components/dispatches/useStopFlagChips';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';

function PositionRow({stop}) {
  const {t} = useTranslation('dispatches');
  const {formatDistance, formatTime} = useFormatters();
  const flagChips = useStopFlagChips(stop);

  if (!stop.locatedAt) {
    return (
      <ListRow
        icon="map-marker-off-outline"
        tone="neutral"
        title={t('stop.noPosition')}
        subtitle={t('stop.noPositionMessage')}
      />
    );
  }
  return (
    <ListRow
      icon="crosshairs-gps"
      title={t('stop.position', {time: formatTime(stop.locatedAt)})}
      subtitle={
        stop.distanceM === null
          ? t('visits:detail.noPin')
          : t('stop.distance', {distance: formatDistance(stop.distanceM)})
      }
      chips={flagChips}
    />
  );
}

/** The client's pin, and where the stop was marked. */
export function StopPosition({stop}) {
  const {t} = useTranslation('dispatches');
  const client = useRecord('client', stop.clientId);
  return (
    <>
      {stop.state !== 'pending' && (
        <Card>
          <PositionRow stop={stop} />
        </Card>
      )}
      {client && (
        <ClientDistanceMap
          key={stop.locatedAt}
          client={client}
          position={stop.locatedAt && stop}
          positionLabel={t('stop.positionMarker')}
        />
      )}
    </>
  );
}
