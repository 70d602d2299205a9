import {v7 as uuidv7} from 'uuid';
import {toCoordinate} from '../../streetGrid';
import {createRandom} from '../createRandom';

const DISTRICT_SIZE_BLOCKS = 8;
const CLIENTS_PER_DISTRICT = 4;
const ARCHIVED_CLIENT_COUNT = 2;
const OPENING_BALANCE_PROBABILITY = 0.25;

// As on the map: north at the top.
const DISTRICT_ROWS = [
  ['Hillcrest', 'Orchard', 'Northgate', 'University', 'Lakeview'],
  ['Cedar', 'Mill Lane', 'Station', 'Parkside', 'Riverside'],
  ['Westfield', 'Linden', 'Old Town', 'Aurora', 'Harbor'],
  ['Maple', 'Foundry', 'Chapel', 'Garden', 'Ferry'],
  ['Meadow', 'Sunset', 'Southbank', 'Juniper', 'Canal'],
];
const BUSINESS_TYPES = [
  'Market',
  'Corner Shop',
  'Café',
  'Grocers',
  'Deli',
  'Kiosk',
  'Stores',
  'Bistro',
  'Hotel',
  'Bakery',
];
const STREET_TYPES = ['Road', 'Street', 'Avenue', 'Square'];
const FIRST_NAMES = [
  'Rosa',
  'Sam',
  'Ingrid',
  'Yusuf',
  'Mei',
  'Carlos',
  'Nadia',
  'Peter',
];
const LAST_NAMES = [
  'Alvarez',
  'Brandt',
  'Chen',
  'Diallo',
  'Evans',
  'Novak',
  'Patel',
];

function createDistrictClients(district, center, random) {
  const businessTypes = random.pickItems(BUSINESS_TYPES, CLIENTS_PER_DISTRICT);
  return businessTypes.map((businessType, index) => ({
    name: `${district} ${businessType}`,
    contact: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}, +1 202 555 0${random.getInteger(100, 199)}`,
    addressLine: `${random.getInteger(1, 120)} ${district} ${random.pickItem(STREET_TYPES)}`,
    // On the corner of a block, each on a street of its own.
    ...toCoordinate({
      x: center.x + random.getInteger(-3, 3) + 0.12,
      y: center.y + 2 * index - 3 + random.getInteger(5, 20) / 100,
    }),
  }));
}

export const clientsSeed = {
  createRecords({members, firstDate}) {
    const random = createRandom('clients');
    const clients = DISTRICT_ROWS.flatMap((districts, rowIndex) =>
      districts.flatMap((district, columnIndex) => {
        const center = {
          x: (columnIndex - 2) * DISTRICT_SIZE_BLOCKS,
          y: (2 - rowIndex) * DISTRICT_SIZE_BLOCKS,
        };
        return createDistrictClients(district, center, random);
      }),
    );
    const createPayloads = clients.map((client, index) => ({
      action: 'create',
      id: uuidv7(),
      code: `C-${1001 + index}`,
      ...client,
      ...(random.isBelow(OPENING_BALANCE_PROBABILITY) && {
        openingBalance: random.getInteger(4, 60) * 12.5,
        openingBalanceDate: firstDate,
      }),
    }));
    const archivePayloads = random
      .pickItems(createPayloads, ARCHIVED_CLIENT_COUNT)
      .map(({id}) => ({action: 'archive', id}));
    return members.daniel.sendCommands(
      [...createPayloads, ...archivePayloads].map(payload => ({
        entity: 'client',
        payload,
      })),
    );
  },
};
