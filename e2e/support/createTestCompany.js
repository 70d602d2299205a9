import {randomUUID} from 'node:crypto';
import {createServerClock} from '../../dev/api/createServerClock';
import {addMember, createCompanyAdmin} from '../../dev/api/members';
import {CITY_CENTER} from '../../dev/streetGrid';
import {getLocalDate, toTimestamp} from '../../src/domain/time';
import {createWorkDayId} from '../../src/domain/workDay';

const TIME_ZONE = 'UTC';

/** A worker's tests share one database, so every address is unique. */
export function createEmail(name) {
  const localPart = name.split(' ')[0].toLowerCase().replace(/\W/g, '');
  return `${localPart}.${randomUUID().slice(0, 6)}@example.com`;
}

/** `companyOverrides` are fields of `POST /companies`. */
export async function createTestCompany(apiUrl, companyOverrides) {
  const admin = await createCompanyAdmin(apiUrl, {
    name: 'Bluewater Beverages',
    adminName: 'Daniel Reyes',
    email: createEmail('Daniel'),
    workStart: '09:00',
    workEnd: '17:00',
    timeZone: TIME_ZONE,
    workingDays: [1, 2, 3, 4, 5],
    currency: 'USD',
    ...companyOverrides,
  });
  const [{id: workScheduleId}] = (await admin.pullRecords()).workSchedule;

  const addTestMember = ({name, role = 'employee', managerId}) =>
    addMember(apiUrl, admin, {email: createEmail(name), name, role, managerId});

  /** Resolves to the work day's id. `overrides` are `workDay.start` fields. */
  async function startWorkDay(member, overrides = {}) {
    const startAt =
      overrides.startAt ??
      toTimestamp(await createServerClock(apiUrl).getTime());
    const date = getLocalDate(startAt, TIME_ZONE);
    const id = createWorkDayId(member.id, date);
    await member.sendCommand('workDay', {
      action: 'start',
      id,
      date,
      workScheduleId,
      // The default `deviceId` of the member's phone.
      trackingDeviceId: member.id,
      startAt,
      startLat: CITY_CENTER.lat,
      startLng: CITY_CENTER.lng,
      accuracyM: 12,
      ...overrides,
    });
    return id;
  }

  const manager = await addTestMember({name: 'Grace Lin', role: 'manager'});
  const employee = await addTestMember({
    name: 'Maya Okafor',
    managerId: manager.id,
  });

  return {
    id: admin.companyId,
    workScheduleId,
    admin,
    manager,
    employee,
    addMember: addTestMember,
    startWorkDay,
  };
}
