// Unlike setTimeout, a message is not throttled in a background tab.
function waitForMacrotask() {
  return new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** Knows when the app has no storage or network operation in flight. */
export function createIoTracker() {
  const pendingOperations = new Set();

  return {
    trackOperation(operation) {
      pendingOperations.add(operation);
      return operation.finally(() => pendingOperations.delete(operation));
    },

    async waitUntilIdle() {
      do {
        await Promise.allSettled(pendingOperations);
        await waitForMacrotask();
      } while (pendingOperations.size > 0);
    },
  };
}
