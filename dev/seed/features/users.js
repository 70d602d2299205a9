import {v7 as uuidv7} from 'uuid';
import {addDays} from '../../../src/domain/time';
import {addMember} from '../../api/members';

function backdateJoinDates({members, firstDate}) {
  return members.daniel.sendCommands(
    Object.values(members).map(({id}) => ({
      entity: 'user',
      payload: {action: 'update', id, joinedOn: firstDate},
    })),
  );
}

function inviteNewEmployee({members}) {
  return members.daniel.sendCommand('user', {
    action: 'invite',
    id: uuidv7(),
    name: 'Rosa Vega',
    email: 'rosa@bluewater.example',
    role: 'employee',
    managerId: members.omar.id,
  });
}

/** This employee left before the history begins, and asked for data deletion. */
async function addFormerEmployee({apiUrl, members, firstDate}) {
  const employee = await addMember(apiUrl, members.daniel, {
    name: 'Victor Hale',
    email: 'victor@bluewater.example',
    role: 'employee',
    managerId: members.omar.id,
  });
  const leftOn = addDays(firstDate, -1);
  await employee.sendCommand('deletionRequest', {
    action: 'create',
    id: uuidv7(),
    requestedAt: `${leftOn}T12:00:00Z`,
  });
  await members.daniel.sendCommand('user', {
    action: 'update',
    id: employee.id,
    joinedOn: addDays(leftOn, -180),
    leftOn,
    attendanceRequired: false,
  });
  await members.daniel.sendCommand('user', {
    action: 'deactivate',
    id: employee.id,
  });
}

export const usersSeed = {
  async createRecords(company) {
    await backdateJoinDates(company);
    await inviteNewEmployee(company);
    await addFormerEmployee(company);
  },
};
