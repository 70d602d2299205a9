// A child process of run.js: runs its share of the seeds on a server of its own.
import {once} from 'node:events';
import {startTemporaryBackend} from '../backend/startTemporaryBackend';
import {runSeed} from './runSeed';

// About six records, so that a small company's download takes several pages.
const FEED_PAGE_BYTES = 2000;

async function main() {
  const [{seeds, isRelease}] = await once(process, 'message');
  const {apiUrl, stop} = await startTemporaryBackend({
    cargoFlags: isRelease ? ['--release'] : [],
    flags: [`--feed-page-bytes=${FEED_PAGE_BYTES}`],
  });
  try {
    for (const seed of seeds) {
      const {hasPassed, trace} = await runSeed(apiUrl, seed);
      const {countsByName} = trace;
      process.send({seed, hasPassed, countsByName, text: trace.formatLines()});
    }
  } finally {
    await stop();
  }
}

main();
