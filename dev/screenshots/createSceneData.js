import {v7 as uuidv7} from 'uuid';
import {
  createEmail,
  createTestCompany,
} from '../../e2e/support/createTestCompany';
import {checkIn, importUnpinnedClient} from '../../e2e/support/visits';
import {toTimeMs} from '../../src/domain/time';
import {getNextDeadlineMs} from '../../src/domain/tracking';
import {createServerClock} from '../api/createServerClock';
import {createCompanyAdmin, createDevSession} from '../api/members';

// The scenes' dates are relative to this Wednesday morning.
export const SCENE_INSTANT = '2027-03-17T10:00:00Z';

const LONG_NAME =
  'Maximiliana Guadalupe Fernández de Castro y Villavicencio Paz';

async function createRecord(member, entity, payload) {
  const id = uuidv7();
  await member.sendCommand(entity, {action: 'create', id, ...payload});
  return id;
}

async function addEmployeeWithWorkDay(company, name, {startAt, endAt}) {
  const employee = await company.addMember({name});
  const id = await company.startWorkDay(employee, {startAt});
  if (endAt) {
    await employee.sendCommand('workDay', {action: 'end', id, endAt});
  }
  return employee;
}

async function createEveningShiftEmployee(apiUrl) {
  const company = await createTestCompany(apiUrl, {
    workStart: '14:00',
    workEnd: '22:00',
  });
  return company.employee;
}

function createAdminWithoutTeam(apiUrl, schedule) {
  const {workStart, workEnd, timeZone, workingDays} = schedule;
  return createCompanyAdmin(apiUrl, {
    name: 'Hillside Foods',
    adminName: 'Sofia Marin',
    email: createEmail('Sofia'),
    currency: 'USD',
    workStart,
    workEnd,
    timeZone,
    workingDays,
  });
}

async function inviteToEach(admins) {
  const email = createEmail('Iris');
  for (const admin of admins) {
    const invitation = {action: 'invite', name: 'Iris Novak', role: 'employee'};
    await createRecord(admin, 'user', {...invitation, email});
  }
  return email;
}

async function eraseData(admin, member) {
  const id = await createRecord(member, 'deletionRequest', {
    requestedAt: SCENE_INSTANT,
  });
  await admin.sendCommand('deletionRequest', {
    action: 'complete',
    id,
    completedAt: SCENE_INSTANT,
  });
}

async function closeOpenVisit(member) {
  const {visit: visits} = await member.pullRecords();
  await member.sendCommands(
    visits
      .filter(({status}) => status === 'open')
      .map(({id}) => ({
        entity: 'visit',
        payload: {action: 'checkOut', id, checkOutAt: SCENE_INSTANT},
      })),
  );
}

/** Resolves to the link values of the client and of the visit. */
async function visitUnpinnedClient(admin, employee) {
  const client = await importUnpinnedClient(admin);
  const {visit: visits} = await employee.pullRecords();
  const {workDayId, checkInLat, checkInLng} = visits.at(-1);
  await closeOpenVisit(employee);
  const visit = await checkIn(employee, {
    workDayId,
    clientId: client.id,
    checkInAt: SCENE_INSTANT,
    checkInLat,
    checkInLng,
  });
  return {unpinnedClient: client.id, unpinnedClientVisit: visit.id};
}

/** A phone elsewhere would add a jump to the member's track. */
async function addLastPosition(member) {
  const {visit: visits} = await member.pullRecords();
  const {checkInLat: lat, checkInLng: lng} = visits.at(-1);
  return {...member, position: {lat, lng}};
}

/** Stops the clock when a point of `employee` is due, so that their phone saves one. */
async function freezeClock(apiUrl, employee) {
  const {workDay: workDays} = await employee.pullRecords();
  const {startAt} = workDays.find(({status}) => status === 'onDuty');
  const timeMs = getNextDeadlineMs(startAt, toTimeMs(SCENE_INSTANT));
  await createServerClock(apiUrl).freezeAt(timeMs);
  return timeMs;
}

/** Resolves to the values of the `{placeholders}` in scenes' links. */
async function findLinkValues({daniel, kenji, maya, priya}) {
  const records = await maya.pullRecords();
  const companyRecords = await daniel.pullRecords();
  const findId = (list, fields) =>
    list.findLast(record =>
      Object.entries(fields).every(([key, value]) => record[key] === value),
    ).id;
  const [{clientId, items}] = records.order;
  const createOrder = status =>
    createRecord(maya, 'order', {
      type: 'adhoc',
      status,
      clientId,
      items,
      createdAt: SCENE_INSTANT,
    });

  return {
    employee: maya.id,
    erasedUser: kenji.id,
    invitedUser: findId(companyRecords.user, {name: 'Rosa Vega'}),
    formerUser: findId(companyRecords.user, {name: 'Victor Hale'}),
    client: clientId,
    openVisitClient: records.visit.find(({status}) => status === 'open')
      .clientId,
    archivedClient: findId(records.client, {archived: true}),
    product: records.product[0].id,
    openVisit: findId(records.visit, {status: 'open'}),
    closedVisit: findId(records.visit, {status: 'closed'}),
    openTask: findId(records.task, {status: 'todo'}),
    doneTask: findId(records.task, {status: 'done'}),
    assignedOrder: findId(records.order, {status: 'assigned'}),
    submittedOrder: await createOrder('submitted'),
    draftOrder: await createOrder('draft'),
    payment: findId(records.payment, {method: 'cheque', status: 'recorded'}),
    activeDispatch: findId(records.dispatch, {status: 'inProgress'}),
    completedDispatch: findId(records.dispatch, {status: 'completed'}),
    pendingLeave: findId(records.leaveRequest, {status: 'pending'}),
    rejectedLeave: findId(records.leaveRequest, {status: 'rejected'}),
    teamLeave: findId(companyRecords.leaveRequest, {userId: priya.id}),
  };
}

/** Adds what the sample company lacks: empty companies and rare states. */
export async function createSceneData(apiUrl, {members, schedule}) {
  const emptyCompany = await createTestCompany(apiUrl);
  const createSession = async email => ({
    email,
    ...(await createDevSession(apiUrl, email)),
  });
  await eraseData(members.daniel, members.kenji);
  await closeOpenVisit(members.luis);

  return {
    linkValues: {
      ...(await findLinkValues(members)),
      ...(await visitUnpinnedClient(members.daniel, members.zara)),
    },
    members: {
      admin: members.daniel,
      manager: members.grace,
      employee: await addLastPosition(members.maya),
      employeeBetweenVisits: await addLastPosition(members.luis),
      employeeNotStarted: members.noah,
      employeeBeforeShift: await createEveningShiftEmployee(apiUrl),
      employeeInOtherCompany: (await createTestCompany(apiUrl)).employee,
      newManager: emptyCompany.manager,
      managerWithoutTeam: await emptyCompany.addMember({
        name: 'Omar Haddad',
        role: 'manager',
      }),
      newEmployee: emptyCompany.employee,
      newAdmin: await createAdminWithoutTeam(apiUrl, schedule),
      importingAdmin: await createAdminWithoutTeam(apiUrl, schedule),
      employeeEnded: await addEmployeeWithWorkDay(emptyCompany, LONG_NAME, {
        startAt: '2027-03-17T08:50:00Z',
        endAt: '2027-03-17T09:55:00Z',
      }),
      employeeAutoEnded: await addEmployeeWithWorkDay(emptyCompany, 'Sam Ito', {
        startAt: '2027-03-16T09:00:00Z',
      }),
    },
    sessions: {
      employee: await createSession(members.noah.email),
      uninvited: await createSession(createEmail('Nora')),
      invited: await createSession(
        await inviteToEach([members.daniel, emptyCompany.admin]),
      ),
    },
    frozenTimeMs: await freezeClock(apiUrl, members.maya),
  };
}
