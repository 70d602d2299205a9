import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Card,
  Column,
  ProgressBar,
  Row,
  StatusChip,
} from '../../components';
import {getClientDistanceM} from '../../domain/client';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {useSampledPosition} from '../../hooks/useSampledPosition';
import {useActiveWorkDay} from '../../hooks/useWorkDay';
import {StopActions} from './StopActions';
import {useDispatchSummary} from './useDispatchSummary';

function useProximityText(stop, client) {
  const {t} = useTranslation('dispatches');
  const {formatDistance, formatRecentTime} = useFormatters();
  const position = useSampledPosition();
  const distanceM =
    position && client ? getClientDistanceM(client, position) : null;

  if (stop.arrivedAt) {
    return t('next.arrivedAt', {time: formatRecentTime(stop.arrivedAt)});
  }
  return distanceM === null
    ? null
    : t('next.distance', {distance: formatDistance(distanceM)});
}

export function NextStopCard({dispatch, stop}) {
  const {t} = useTranslation('dispatches');
  const {formatRelativeDate} = useFormatters();
  const client = useRecord('client', stop.clientId);
  const isOnDuty = useActiveWorkDay() !== null;
  const proximityText = useProximityText(stop, client);
  const {progress, progressText} = useDispatchSummary(dispatch);

  return (
    <Card variant="primary">
      <Row justify="space-between" isWrapping>
        <StatusChip
          isInverse
          tone="info"
          label={t(`next.${stop.state}`, {number: stop.seq})}
        />
        <AppText variant="detail" color="onPrimary">
          {proximityText}
        </AppText>
      </Row>
      <View aria-live="polite">
        <AppText role="heading" variant="title" color="onPrimary">
          {client?.name}
        </AppText>
        {client?.addressLine && (
          <AppText color="onPrimary" selectable>
            {client.addressLine}
          </AppText>
        )}
      </View>
      <StopActions dispatchId={dispatch.id} stop={stop} isInverse />
      {!isOnDuty && (
        <AppText variant="detail" color="onPrimary">
          {t('next.offDuty')}
        </AppText>
      )}
      <Column gap="xs">
        <ProgressBar isInverse progress={progress} label={progressText} />
        <Row justify="space-between" isWrapping>
          <AppText variant="detail" color="onPrimary">
            {progressText}
          </AppText>
          <AppText variant="detail" color="onPrimary">
            {formatRelativeDate(dispatch.date)}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}
