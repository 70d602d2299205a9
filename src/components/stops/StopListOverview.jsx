import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  calculateClientRouteM,
  optimizeClientOrder,
} from '../../domain/clientOrder';
import {useClients} from '../../hooks/useClients';
import {RouteLengthCard} from './RouteLengthCard';
import {StopsMap} from './StopsMap';

// The first stop is fixed, so two stops have only one order.
const MIN_OPTIMIZABLE_STOP_COUNT = 3;

/** The map of a list of stops. With `onChange`, it also offers the shortest order. */
export const StopListOverview = memo(({clientIds, onChange}) => {
  const {t} = useTranslation('stops');
  const clients = useClients(clientIds);
  const [optimization, setOptimization] = useState(null);
  const mapStops = useMemo(
    () => clientIds.map(clientId => ({clientId, tone: 'info'})),
    [clientIds],
  );

  function optimizeOrder() {
    const result = optimizeClientOrder(clients);
    setOptimization({...result, previousIds: clientIds});
    onChange(result.clientIds);
  }

  return (
    <>
      <StopsMap stops={mapStops} />
      {onChange && clients.length >= MIN_OPTIMIZABLE_STOP_COUNT && (
        <RouteLengthCard
          distanceM={calculateClientRouteM(clients)}
          savedM={
            optimization?.clientIds === clientIds ? optimization.savedM : null
          }
          onOptimize={optimizeOrder}
          undoAction={{
            label: t('order.undo'),
            onPress: () => onChange(optimization.previousIds),
          }}
        />
      )}
    </>
  );
});
