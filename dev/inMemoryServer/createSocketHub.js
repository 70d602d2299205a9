import {createFakeSocket} from '../fakes/createFakeSocket';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The in-memory server's side of `GET /ws`. */
export function createSocketHub({isReachable, isTokenValid}) {
  const tokensByPeer = new Map();
  const socketMessages = [];

  function handleMessage(peer, message) {
    socketMessages.push(message);
    if (tokensByPeer.has(peer)) {
      if (message.type === 'ping') {
        peer.send({type: 'pong'});
      }
    } else if (isTokenValid(message.token)) {
      tokensByPeer.set(peer, message.token);
      peer.send({type: 'ready'});
    } else {
      peer.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }

  return {
    /** What the phones have sent, in order. */
    socketMessages,
    openSocket() {
      const {socket, peer} = createFakeSocket({
        isReachable,
        onMessage: message => handleMessage(peer, message),
        onClose: () => tokensByPeer.delete(peer),
      });
      return socket;
    },
    broadcast(message, excludedToken) {
      for (const [peer, token] of tokensByPeer) {
        if (token !== excludedToken) {
          peer.send(message);
        }
      }
    },
    closeSockets: code =>
      [...tokensByPeer.keys()].forEach(peer => peer.close(code)),
    getSocketCount: () => tokensByPeer.size,
  };
}
