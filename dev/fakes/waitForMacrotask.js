/** Resolves after every promise chain that waits for no I/O or timer. */
export function waitForMacrotask() {
  const schedule = globalThis.setImmediate ?? setTimeout;
  return new Promise(resolve => schedule(resolve));
}
