import {v7 as createId} from 'uuid';
import {CITY_CENTER} from '../../dev/streetGrid';

/** Resolves to the client's fields. By default it is pinned where phones start. */
export async function createClient(company, overrides) {
  const client = {
    id: createId(),
    name: 'Harbor Street Market',
    addressLine: '12 Harbor Street',
    ...CITY_CENTER,
    ...overrides,
  };
  await company.admin.sendCommand('client', {action: 'create', ...client});
  return client;
}

/** Resolves to the client's record. Only an import creates one without a pin. */
export async function importUnpinnedClient(supervisor) {
  const csv = 'Name,Address\nLakeside Kiosk,5 Shore Road';
  const formData = new FormData();
  formData.append('file', new Blob([csv]), 'clients.csv');
  formData.append('dryRun', 'false');
  await supervisor.post('/imports/clients', formData);
  const {client: clients} = await supervisor.pullRecords();
  return clients.find(({name}) => name === 'Lakeside Kiosk');
}

/**
 * Opens a visit through the API, without uploading its selfie.
 *
 * @param {{workDayId: string, clientId: string, checkInAt: string}} fields
 */
export async function checkIn(member, fields) {
  const visit = {
    id: createId(),
    checkInLat: CITY_CENTER.lat,
    checkInLng: CITY_CENTER.lng,
    accuracyM: 12,
    checkInSelfieId: createId(),
    ...fields,
  };
  await member.sendCommand('visit', {action: 'checkIn', ...visit});
  return visit;
}
