import {createFakeSocket} from '../fakes/createFakeSocket';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The in-memory server's side of `GET /ws`. */
export function createSocketHub({isReachable, isTokenValid}) {
  const readyPeers = new Set();

  function handleMessage(peer, message) {
    if (readyPeers.has(peer)) {
      peer.send({type: 'pong'});
    } else if (isTokenValid(message.token)) {
      readyPeers.add(peer);
      peer.send({type: 'ready'});
    } else {
      peer.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }

  return {
    openSocket() {
      const {socket, peer} = createFakeSocket({
        isReachable,
        onMessage: message => handleMessage(peer, message),
        onClose: () => readyPeers.delete(peer),
      });
      return socket;
    },
    broadcast: message => readyPeers.forEach(peer => peer.send(message)),
    closeSockets: code => readyPeers.forEach(peer => peer.close(code)),
    getSocketCount: () => readyPeers.size,
  };
}
