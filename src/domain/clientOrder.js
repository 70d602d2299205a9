import {hasPin} from './client';
import {calculateRouteDistanceM, optimizeStopOrder} from './routeOrder';

/** Without `origin`, the route starts at the first client that has a pin. */
export function calculateClientRouteM(clients, origin = null) {
  const pinnedClients = clients.filter(hasPin);
  return calculateRouteDistanceM(origin ?? pinnedClients[0], pinnedClients);
}

/**
 * Orders `clients` for a short route from `origin`; without one, the first client
 * that has a pin stays first. Clients without a pin go last.
 *
 * @returns {{clientIds: string[], savedM: number}}
 */
export function optimizeClientOrder(clients, origin = null) {
  const pinnedClients = clients.filter(hasPin);
  const fixedClients = origin ? [] : pinnedClients.slice(0, 1);
  const movableClients = pinnedClients.slice(fixedClients.length);
  const orderedClients = [
    ...fixedClients,
    ...optimizeStopOrder(origin ?? fixedClients[0], movableClients),
    ...clients.filter(client => !hasPin(client)),
  ];
  const savedM =
    calculateClientRouteM(clients, origin) -
    calculateClientRouteM(orderedClients, origin);
  return {
    clientIds: orderedClients.map(client => client.id),
    savedM: Math.round(savedM),
  };
}

export function moveClient(clientIds, clientId, targetIndex) {
  const otherIds = clientIds.filter(id => id !== clientId);
  return [
    ...otherIds.slice(0, targetIndex),
    clientId,
    ...otherIds.slice(targetIndex),
  ];
}
