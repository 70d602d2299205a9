import {createBatchHandler} from './createBatchHandler';
import {createChangeFeed} from './createChangeFeed';
import {createFaultyTransport} from './createFaultyTransport';
import {createSocketHub} from './createSocketHub';

const PUBLIC_PATHS = ['/auth/request', '/auth/verify'];

const createErrorResponse = (status, code) => ({
  status,
  body: {code, message: code},
});

/**
 * One company's sync protocol without a database: batches, the change feed and
 * the socket. It can fail, delay and lose requests. `setRoute` adds any other
 * endpoint that a test needs.
 */
export function createInMemoryServer({clock, pageSize = 500}) {
  const sessionsByToken = new Map();
  let isReachable = true;

  const feed = createChangeFeed({clock, pageSize});
  const socketHub = createSocketHub({
    isReachable: () => isReachable,
    isTokenValid: token => !findSession(token).errorCode,
  });
  const announceChanges = excludedToken =>
    socketHub.broadcast({type: 'changes'}, excludedToken);
  const {handleBatch, getPoints, ...batchControls} = createBatchHandler({
    clock,
    feed,
    onChange: announceChanges,
  });

  const routes = {
    'POST /sync': handleBatch,
    'GET /changes': ({userId, params}) => ({
      body: feed.getPage(userId, params.since),
    }),
    'DELETE /auth/session': ({token}) => {
      sessionsByToken.get(token).errorCode = 'unauthorized';
      return {status: 204};
    },
  };

  function findSession(token) {
    return sessionsByToken.get(token) ?? {errorCode: 'unauthorized'};
  }

  function handleRequest(request) {
    const {userId, errorCode} = findSession(request.token);
    if (errorCode && !PUBLIC_PATHS.includes(request.path)) {
      return createErrorResponse(401, errorCode);
    }
    const handleRoute = routes[`${request.method} ${request.path}`];
    return handleRoute
      ? handleRoute({...request, userId})
      : createErrorResponse(404, 'notFound');
  }

  return {
    ...createFaultyTransport({
      clock,
      handleRequest,
      isReachable: () => isReachable,
    }),
    ...socketHub,
    ...batchControls,

    /** @param {string} route Method and path, such as `GET /orders`. */
    setRoute(route, handleRoute) {
      routes[route] = handleRoute;
    },
    setReachable(value) {
      isReachable = value;
    },

    createToken(userId) {
      const token = `token-${sessionsByToken.size + 1}`;
      sessionsByToken.set(token, {userId});
      return token;
    },
    revokeTokens(userId, errorCode = 'unauthorized') {
      [...sessionsByToken.values()]
        .filter(session => session.userId === userId)
        .forEach(session => Object.assign(session, {errorCode}));
    },

    getRecords: entity =>
      entity === 'locationPoint' ? getPoints() : feed.getRecords(entity),
    putRecord(entity, record) {
      feed.saveChange(entity, record.id, record);
      announceChanges();
    },
    deleteRecord(entity, id) {
      feed.saveChange(entity, id, null);
      announceChanges();
    },
    /** Makes the next pull a reset, as a change of role or manager does. */
    invalidateCursors: feed.invalidateCursors,
  };
}
