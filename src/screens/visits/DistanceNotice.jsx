import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {LocationStatusNotice} from '../../components/feedback/LocationStatusNotice';
import {getClientDistanceM} from '../../domain/client';
import {isAwayFromClient} from '../../domain/visit';
import {useFormatters} from '../../hooks/useFormatters';

const NOTICE_PROPS = {
  locating: {tone: 'neutral', icon: 'crosshairs'},
  noPin: {tone: 'info', icon: 'map-marker-off-outline'},
  away: {tone: 'warning', icon: 'map-marker-alert-outline'},
  near: {tone: 'success', icon: 'map-marker-check-outline'},
  mocked: {tone: 'warning', icon: 'alert-outline'},
};

function getProximity(distanceM) {
  if (distanceM === null) {
    return 'noPin';
  }
  return isAwayFromClient(distanceM) ? 'away' : 'near';
}

/** Announces what a check-in at `liveFix`, the result of `useLiveFix`, would record. */
export function DistanceNotice({client, liveFix: {fix, status, retry}}) {
  const {t} = useTranslation('visits');
  const {formatDistance} = useFormatters();

  const renderNotice = (name, values) => (
    <Notice
      {...NOTICE_PROPS[name]}
      title={t(`distance.${name}.title`, values)}
      message={t(`distance.${name}.message`, values)}
    />
  );

  if (status === 'locating') {
    return renderNotice('locating');
  }
  if (!fix) {
    return <LocationStatusNotice status={status} onRetry={retry} />;
  }
  const distanceM = getClientDistanceM(client, fix);
  return (
    <>
      {renderNotice(getProximity(distanceM), {
        distance: formatDistance(distanceM ?? 0),
        accuracy: formatDistance(fix.accuracyM),
      })}
      {fix.mocked && renderNotice('mocked')}
    </>
  );
}
