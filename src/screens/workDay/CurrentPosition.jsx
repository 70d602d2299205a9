import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, MapCard, Notice, Skeleton, StatusChip} from '../../components';
import {createPositionMarker} from '../../components/clients/mapMarkers';
import {LocationStatusNotice} from '../../components/feedback/LocationStatusNotice';
import {SkeletonGroup} from '../../components/feedback/SkeletonGroup';
import {isLowAccuracy} from '../../domain/geo';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useFormatters} from '../../hooks/useFormatters';
import {radii} from '../../theme/metrics';

const MAP_HEIGHT = 200;

/** Takes the result of `useLiveFix`. */
export function CurrentPosition({fix, status, retry}) {
  const {t} = useTranslation('workDay');

  if (status === 'locating') {
    return (
      <>
        <SkeletonGroup>
          <Skeleton height={MAP_HEIGHT} radius={radii.card} />
        </SkeletonGroup>
        <ListRow
          icon="crosshairs"
          tone="neutral"
          title={t('position.locating')}
          subtitle={t('position.locatingHint')}
        />
      </>
    );
  }
  return fix ? (
    <FixDetails fix={fix} />
  ) : (
    <LocationStatusNotice status={status} onRetry={retry} />
  );
}

function FixDetails({fix}) {
  const {t} = useTranslation('workDay');
  const {formatDistance} = useFormatters();
  const {colors} = useAppTheme();
  const {lat, lng, accuracyM} = fix;
  const fitCoordinates = useMemo(() => [{lat, lng}], [lat, lng]);
  const color = colors.primary;
  const title = t('position.title');

  return (
    <>
      <MapCard
        height={MAP_HEIGHT}
        fitCoordinates={fitCoordinates}
        markers={[createPositionMarker(fix, color, title)]}
        circles={[{id: 'accuracy', lat, lng, color, radiusM: accuracyM}]}
      />
      <ListRow
        icon="crosshairs-gps"
        tone="info"
        title={title}
        subtitle={t('position.accuracy', {distance: formatDistance(accuracyM)})}
        trailing={
          isLowAccuracy(fix) ? (
            <StatusChip tone="warning" label={t('position.weakSignal')} />
          ) : (
            <StatusChip tone="success" label={t('position.goodSignal')} />
          )
        }
      />
      {fix.mocked && (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          title={t('position.mockedTitle')}
          message={t('position.mockedMessage')}
        />
      )}
    </>
  );
}
