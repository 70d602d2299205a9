import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startDevServer} from './startDevServer';
import {startInbox} from './startInbox';

/**
 * Starts a server and an inbox on free ports, with a database and a photo
 * directory that `stop` deletes.
 */
export async function startTemporaryBackend({
  cargoFlags = [],
  flags = [],
} = {}) {
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'fieldstride-'));
  const inbox = await startInbox();
  const devServer = startDevServer({
    cargoFlags: ['--quiet', ...cargoFlags],
    flags: ['--temporary-database', ...flags],
    listenAddress: '127.0.0.1:0',
    smtpUrl: inbox.smtpUrl,
    photoDirectory,
  });

  async function stop() {
    await devServer.stop();
    await inbox.stop();
    await rm(photoDirectory, {recursive: true});
  }

  const apiUrl = await Promise.race([
    devServer.listening,
    devServer.exited.then(() => null),
  ]);
  if (apiUrl === null) {
    await stop();
    throw new Error('dev_server exited before listening; see its output');
  }
  return {apiUrl, inbox, stop};
}
