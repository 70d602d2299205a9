import {v7 as uuidv7} from 'uuid';
import {enqueueCommand} from '../../src/store/commands/enqueueCommand';
import {WORK_SCHEDULE} from './companyRecords';

export const CLIENT_ID = '01960000-0000-7000-8000-0000000000c1';
export const WORK_DAY_ID = '01960000-0000-7000-8000-0000000000d1';

// Not the test phone's id, so that these commands start no tracking.
const DEVICE_ID = 'other-device';

export const createClientRecord = overrides => ({
  id: uuidv7(),
  name: 'Harbor Street Market',
  lat: 48,
  lng: 11,
  ...overrides,
});

export const enqueueClient = overrides =>
  enqueueCommand('client', {
    action: 'create',
    ...createClientRecord(overrides),
  });

export const enqueueWorkDayStart = (overrides, options) =>
  enqueueCommand(
    'workDay',
    {
      action: 'start',
      id: WORK_DAY_ID,
      date: '2027-03-10',
      workScheduleId: WORK_SCHEDULE.id,
      trackingDeviceId: DEVICE_ID,
      startAt: '2027-03-10T09:00:00.000Z',
      startLat: 48,
      startLng: 11,
      accuracyM: 10,
      ...overrides,
    },
    {context: {autoEndAt: '2027-03-10T17:30:00.000Z'}, ...options},
  );

export const enqueueWorkDayEnd = overrides =>
  enqueueCommand('workDay', {
    action: 'end',
    id: WORK_DAY_ID,
    endAt: '2027-03-10T10:00:00.000Z',
    ...overrides,
  });

export function enqueuePoint(overrides) {
  const record = {
    id: uuidv7(),
    workDayId: WORK_DAY_ID,
    deviceId: DEVICE_ID,
    lat: 48,
    lng: 11,
    accuracyM: 10,
    recordedAt: '2027-03-10T09:02:00.000Z',
    ...overrides,
  };
  return enqueueCommand(
    'locationPoint',
    {action: 'create', ...record},
    {itemId: record.id, localRecords: [{entity: 'locationPoint', record}]},
  );
}
