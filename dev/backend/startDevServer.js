import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import {DATABASE_URL, SERVER_DIRECTORY} from './settings';

const READY_PREFIX = 'listening on ';

/**
 * Builds and runs server/examples/dev_server. Cargo's progress and the
 * server's logs go to this process's output.
 *
 * `listening` resolves to the server's URL, with no timeout since a cold build
 * takes minutes. `exited` resolves to the exit code.
 */
export function startDevServer({
  cargoFlags = [],
  flags,
  listenAddress,
  smtpUrl,
  photoDirectory,
}) {
  const serverProcess = spawn(
    'cargo',
    ['run', ...cargoFlags, '--example', 'dev_server', '--', ...flags],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        RUST_LOG: 'warn,sqlx=error',
        ...process.env,
        DATABASE_URL,
        LISTEN_ADDRESS: listenAddress,
        SMTP_URL: smtpUrl,
        MAIL_FROM: 'Fieldstride <no-reply@fieldstride.example>',
        PHOTO_DIRECTORY: photoDirectory,
      },
    },
  );
  const exited = new Promise(resolve => {
    serverProcess.on('exit', exitCode => resolve(exitCode ?? 0));
    serverProcess.on('error', error => {
      console.error(`Cannot run cargo (${error.code}): is Rust installed?`);
      resolve(1);
    });
  });
  const listening = new Promise(resolve => {
    createInterface(serverProcess.stdout).on('line', line => {
      if (line.startsWith(READY_PREFIX)) {
        resolve(line.slice(READY_PREFIX.length));
      } else {
        console.log(line);
      }
    });
  });

  return {
    listening,
    exited,
    async stop() {
      serverProcess.kill();
      await exited;
    },
  };
}
