import {v7 as uuidv7} from 'uuid';
import {createCompanyAdmin, createDevSession} from '../api/members';
import {createClientRecord} from '../testing/sampleCommands';

export const SCHEDULE = {
  workStart: '09:00',
  workEnd: '17:00',
  timeZone: 'UTC',
  workingDays: [1, 2, 3, 4, 5],
};

/** A new company with an admin, two managers, an employee and a client. */
export async function createCompany(apiUrl) {
  const domain = `${uuidv7()}.example`;
  const createMember = (name, role, manager) => ({
    id: uuidv7(),
    email: `${name}@${domain}`,
    name,
    role,
    managerId: manager?.id,
  });

  const admin = await createCompanyAdmin(apiUrl, {
    ...SCHEDULE,
    email: `daniel@${domain}`,
    name: 'Bluewater Beverages',
    adminName: 'daniel',
    currency: 'USD',
  });
  const grace = createMember('grace', 'manager');
  const omar = createMember('omar', 'manager');
  const maya = createMember('maya', 'employee', grace);
  const invitees = [grace, omar, maya];

  await admin.sendCommands([
    ...invitees.map(user => ({
      entity: 'user',
      payload: {action: 'invite', ...user},
    })),
    {entity: 'client', payload: {action: 'create', ...createClientRecord()}},
  ]);
  // The first sign-in accepts the invitation.
  for (const {email} of invitees) {
    await createDevSession(apiUrl, email);
  }
  return {admin, grace, omar, maya};
}
