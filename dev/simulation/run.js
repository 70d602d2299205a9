import {parseArgs} from 'node:util';
import {startTemporaryBackend} from '../backend/startTemporaryBackend';
import {runSeed} from './runSeed';

// About six records, so that a small company's download takes several pages.
const FEED_PAGE_BYTES = 2000;

const {values: options} = parseArgs({
  options: {
    from: {type: 'string', default: '1'},
    seeds: {type: 'string', default: '1'},
    trace: {type: 'boolean'},
    counts: {type: 'boolean'},
  },
});

function parsePositiveInteger(name) {
  if (!/^[1-9]\d*$/.test(options[name])) {
    throw new Error(`--${name} must be an integer >= 1, got ${options[name]}`);
  }
  return Number(options[name]);
}

async function runSeeds(apiUrl, seeds) {
  const totalsByName = {};
  let failureCount = 0;
  for (const seed of seeds) {
    const {hasPassed, trace} = await runSeed(apiUrl, seed);
    if (options.trace || !hasPassed) {
      console.log(trace.formatLines());
    }
    if (!hasPassed) {
      failureCount += 1;
      console.log(`Seed ${seed} failed: npm run simulate -- --from ${seed}\n`);
    }
    if (seed % 100 === 0) {
      console.log(`Up to seed ${seed}, ${failureCount} failed.`);
    }
    for (const [name, count] of Object.entries(trace.countsByName)) {
      totalsByName[name] = (totalsByName[name] ?? 0) + count;
    }
  }
  return {failureCount, totalsByName};
}

async function main() {
  const firstSeed = parsePositiveInteger('from');
  const length = parsePositiveInteger('seeds');
  const seeds = Array.from({length}, (_, index) => firstSeed + index);

  const {apiUrl, stop} = await startTemporaryBackend({
    flags: [`--feed-page-bytes=${FEED_PAGE_BYTES}`],
  });
  const {failureCount, totalsByName} = await runSeeds(apiUrl, seeds).finally(
    stop,
  );

  if (options.counts) {
    for (const name of Object.keys(totalsByName).sort()) {
      console.log(`${String(totalsByName[name]).padStart(7)}  ${name}`);
    }
  }
  console.log(`${length - failureCount} of ${length} seeds passed.`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

main();
