import {v7 as uuidv7} from 'uuid';
import {createHttpClient} from './createHttpClient';
import {createUserClient} from './createUserClient';

// A member is a user's record together with their API client.

/** Answers as `POST /auth/verify` does, without a code or its rate limits. */
export function createDevSession(apiUrl, email) {
  return createHttpClient(apiUrl).post('/dev/sessions', {email});
}

export async function signInMember(apiUrl, email) {
  const {token, user} = await createDevSession(apiUrl, email);
  return {...user, ...createUserClient(apiUrl, token)};
}

/** Posts `fields` to `/companies` and resolves to the new company's admin. */
export async function createCompanyAdmin(apiUrl, {email, ...fields}) {
  const userClient = await signInMember(apiUrl, email);
  const {user} = await userClient.post('/companies', fields);
  return {...user, ...userClient};
}

/** Invites `{email, name, role, managerId}` and signs them in. */
export async function addMember(apiUrl, admin, fields) {
  await admin.sendCommand('user', {action: 'invite', id: uuidv7(), ...fields});
  return signInMember(apiUrl, fields.email);
}
