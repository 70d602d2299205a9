/**
 * A connection's two ends: `socket` for the app and `peer` for a server. As on
 * a dead link, it drops events silently while `isReachable()` is false.
 */
export function createFakeSocket({isReachable, onMessage, onClose}) {
  let isClosed = false;

  function deliver(emitEvent) {
    queueMicrotask(() => {
      if (!isClosed && isReachable()) {
        emitEvent();
      }
    });
  }

  function close(code = 1000) {
    isClosed = true;
    onClose();
    queueMicrotask(() => socket.onclose?.({code}));
  }

  const socket = {
    send: data => deliver(() => onMessage(JSON.parse(data))),
    close,
  };
  const peer = {
    send: message =>
      deliver(() => socket.onmessage?.({data: JSON.stringify(message)})),
    close: code => deliver(() => close(code)),
  };

  deliver(() => socket.onopen?.());
  return {socket, peer};
}
