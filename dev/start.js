// `npm run dev`: the server, a mail inbox and the app's browser preview.
import {once} from 'node:events';
import net from 'node:net';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {createServer} from 'vite';
import {getLocalTime} from '../src/domain/time';
import {findWorkDate} from '../src/domain/workWindow';
import {createHttpClient} from './api/createHttpClient';
import {startDevServer} from './backend/startDevServer';
import {startInbox} from './backend/startInbox';
import {createViteConfig} from './preview/createViteConfig';
import {loadSeededCompany, seedCompany} from './seed/seedCompany';
import {simulateStaff} from './seed/simulateStaff';

const LISTEN_ADDRESS = process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080';
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const HISTORY_DAY_COUNT = 14;

let devServer;

async function exitProcess(exitCode) {
  await devServer?.stop();
  process.exit(exitCode);
}

// Vite would report this only after the server's build and the seed.
async function checkPreviewPort() {
  const listener = net.createServer().listen(PREVIEW_PORT, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch {
    throw new Error(
      `Port ${PREVIEW_PORT} is in use: stop that program or set PREVIEW_PORT.`,
    );
  }
  listener.close();
}

function printSignInCode({to, code}) {
  if (code) {
    console.log(`Sign-in code for ${to}: ${code}`);
  }
}

async function loadOrSeedCompany(apiUrl) {
  const httpClient = createHttpClient(apiUrl);
  const {hasCompany} = await httpClient.get('/dev/database');
  if (hasCompany) {
    return loadSeededCompany(apiUrl);
  }
  console.log(`Seeding a company with ${HISTORY_DAY_COUNT} days of history…`);
  await httpClient.put('/dev/database/seed-mark');
  return seedCompany(apiUrl, {historyDayCount: HISTORY_DAY_COUNT});
}

async function startPreview(apiUrl, inbox) {
  const config = createViteConfig({apiUrl, port: PREVIEW_PORT, inbox});
  await (await createServer(config)).listen();
}

function warnOutsideWorkHours({schedule, timeZone, nowMs}) {
  if (findWorkDate(schedule, nowMs) === null) {
    console.log(
      `It is ${getLocalTime(nowMs, timeZone)} in ${timeZone}, outside the sample company's work hours. ` +
        'Use "Jump to 09:00" in the preview, or run `npm run dev -- --reset`.',
    );
  }
}

async function startServices() {
  const {values} = parseArgs({options: {reset: {type: 'boolean'}}});
  await checkPreviewPort();

  const inbox = await startInbox({onMessage: printSignInCode});
  devServer = startDevServer({
    flags: values.reset ? ['--reset'] : [],
    listenAddress: LISTEN_ADDRESS,
    smtpUrl: inbox.smtpUrl,
    photoDirectory: process.env.PHOTO_DIRECTORY ?? path.resolve('build/photos'),
  });
  // The server prints its own reason for exiting.
  devServer.exited.then(exitCode => process.exit(exitCode));
  const apiUrl = await devServer.listening;

  const company = await loadOrSeedCompany(apiUrl);
  await startPreview(apiUrl, inbox);
  console.log(`\n  Preview  http://127.0.0.1:${PREVIEW_PORT}`);
  console.log(`  API      ${apiUrl}\n\nPress Ctrl-C to stop.`);

  if (company) {
    warnOutsideWorkHours(company);
    await simulateStaff(apiUrl, company);
  } else {
    console.log(
      "Nobody is simulated: this database lacks some of the sample company's staff.",
    );
  }
}

process.on('SIGINT', () => exitProcess(0));
process.on('SIGTERM', () => exitProcess(0));
startServices().catch(error => {
  console.error(error.message);
  exitProcess(1);
});
