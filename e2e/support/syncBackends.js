import axios from 'axios';
import WebSocket from 'ws';
import {createDevSession} from '../../dev/api/members';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createInMemoryServer} from '../../dev/inMemoryServer/createInMemoryServer';
import {
  COMPANY,
  createUser,
  WORK_SCHEDULE,
} from '../../dev/testing/companyRecords';

/** The sync protocol as one admin uses it. No status makes a request reject. */
function createSyncClient({token, time, createToken, openSocket, axiosConfig}) {
  const httpClient = axios.create({
    headers: {Authorization: `Bearer ${token}`},
    validateStatus: () => true,
    ...axiosConfig,
  });

  return {
    /** Resolves to the token of another session of the same admin. */
    createToken,
    postItems: (items, since) =>
      httpClient.post('/sync', {sentAt: time, items, since}),
    getChanges: (since, config) =>
      httpClient.get('/changes', {params: {since}, ...config}),

    /** `events` collects each message's type, then the close code. */
    connectSocket(socketToken = token) {
      const socket = openSocket();
      const events = [];
      const sendMessage = message => socket.send(JSON.stringify(message));
      socket.onopen = () => sendMessage({token: socketToken});
      socket.onmessage = ({data}) => events.push(JSON.parse(data).type);
      socket.onclose = ({code}) => events.push(code);
      return {events, sendMessage};
    },
  };
}

function connectToRealServer({apiUrl, admin, time}) {
  return createSyncClient({
    token: admin.token,
    time,
    createToken: async () =>
      (await createDevSession(apiUrl, admin.email)).token,
    openSocket: () => new WebSocket(`${apiUrl.replace('http', 'ws')}/ws`),
    axiosConfig: {baseURL: apiUrl, proxy: false},
  });
}

function connectToInMemoryServer({time}) {
  const server = createInMemoryServer({
    clock: createFakeClock(Date.parse(time)),
  });
  const admin = createUser({role: 'admin'});
  server.putRecord('company', COMPANY);
  server.putRecord('workSchedule', WORK_SCHEDULE);
  server.putRecord('user', admin);
  return createSyncClient({
    token: server.createToken(admin.id),
    time,
    createToken: async () => server.createToken(admin.id),
    openSocket: server.openSocket,
    axiosConfig: {adapter: server.httpTransport},
  });
}

export const SYNC_BACKENDS = {
  'real server': connectToRealServer,
  'in-memory server': connectToInMemoryServer,
};
