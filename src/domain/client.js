import {calculateDistanceM} from './geo';
import {createSearch} from './search';
import {sortBy} from './sorting';

// 7 to 15 digits, with the punctuation that people type between them.
const PHONE_NUMBER_PATTERN = /\+?\(?\d(?:[\s().-]{0,3}\d){6,14}/;

export const searchClients = createSearch(client => [
  client.name,
  client.code,
  client.addressLine,
  client.contact,
]);

/** Only an imported client can lack a pin. */
export function hasPin(client) {
  return client.lat !== null;
}

/** Returns whole metres, as the server stores them, or null without a pin. */
export function getClientDistanceM(client, position) {
  return hasPin(client)
    ? Math.round(calculateDistanceM(position, client))
    : null;
}

/** Returns the nearest first, and the clients without a pin last. */
export function sortClientsByDistance(clients, position) {
  return sortBy(
    clients,
    client => getClientDistanceM(client, position) ?? Infinity,
  );
}

/** Returns the first phone number in a free-text contact, ready to dial. */
export function findPhoneNumber(contact) {
  // "+44 (0)20…" shows a trunk prefix that an international call omits.
  const text = contact?.replace(/(\+\d+\s*)\(0\)/, '$1');
  return text?.match(PHONE_NUMBER_PATTERN)?.[0].replace(/[^\d+]/g, '') ?? null;
}
