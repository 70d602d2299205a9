import {
  addDays,
  getIsoWeekday,
  getLocalDate,
  listDates,
} from '../../src/domain/time';
import {createServerClock} from '../api/createServerClock';
import {addMember, createCompanyAdmin, signInMember} from '../api/members';
import {chooseSchedule} from './chooseSchedule';
import {FEATURE_SEEDS} from './features';
import {planDays} from './planDays';
import {sendPlannedCommands} from './sendPlannedCommands';
import {STAFF} from './staff';

async function createMembers(apiUrl, schedule) {
  const {daniel, ...invitedStaff} = STAFF;
  const admin = await createCompanyAdmin(apiUrl, {
    ...schedule,
    name: 'Bluewater Beverages',
    currency: 'USD',
    adminName: daniel.name,
    email: daniel.email,
  });

  const members = {daniel: admin};
  for (const [key, person] of Object.entries(invitedStaff)) {
    const {email, name, role, managerKey} = person;
    const managerId = members[managerKey].id;
    const member = await addMember(apiUrl, admin, {
      email,
      name,
      role,
      managerId,
    });
    members[key] = {...person, ...member};
  }
  return members;
}

/** The `company` argument of every feature's seed. */
async function loadCompany(members, nowMs) {
  const records = await members.daniel.pullRecords();
  const [schedule] = records.workSchedule;
  const {timeZone} = schedule;
  const today = getLocalDate(nowMs, timeZone);
  return {members, records, schedule, timeZone, today, nowMs};
}

/** Creates the sample company through the API, with its history up to now. */
export async function seedCompany(apiUrl, {historyDayCount}) {
  const nowMs = await createServerClock(apiUrl).getTime();
  const members = await createMembers(apiUrl, chooseSchedule(nowMs));
  let company = await loadCompany(members, nowMs);
  const firstDate = addDays(company.today, -historyDayCount);

  for (const {createRecords} of Object.values(FEATURE_SEEDS)) {
    if (createRecords) {
      await createRecords({...company, apiUrl, firstDate});
      company = await loadCompany(members, nowMs);
    }
  }

  const workingDates = listDates(firstDate, company.today).filter(date =>
    company.schedule.workingDays.includes(getIsoWeekday(date)),
  );
  for (const date of workingDates) {
    await Promise.all(
      planDays(company, date).map(commands =>
        sendPlannedCommands(commands.filter(({timeMs}) => timeMs <= nowMs)),
      ),
    );
  }
  for (const {completeHistory} of Object.values(FEATURE_SEEDS)) {
    await completeHistory?.(company);
  }
  return company;
}

/** Resolves to null unless every seeded person can still sign in. */
export async function loadSeededCompany(apiUrl) {
  const members = {};
  for (const [key, person] of Object.entries(STAFF)) {
    const member = await signInMember(apiUrl, person.email).catch(() => null);
    if (!member?.id) {
      return null;
    }
    members[key] = {...person, ...member};
  }
  return loadCompany(members, await createServerClock(apiUrl).getTime());
}
