import {fork} from 'node:child_process';
import {once} from 'node:events';
import {parseArgs} from 'node:util';

const PROGRESS_INTERVAL = 50;

const {values: options} = parseArgs({
  options: {
    from: {type: 'string', default: '1'},
    seeds: {type: 'string', default: '1'},
    processes: {type: 'string', default: '1'},
    release: {type: 'boolean'},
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

function createReport(seedCount) {
  const totalsByName = {};
  let resultCount = 0;
  let passCount = 0;

  function addResult({seed, hasPassed, countsByName, text}) {
    resultCount += 1;
    for (const [name, count] of Object.entries(countsByName)) {
      totalsByName[name] = (totalsByName[name] ?? 0) + count;
    }
    if (options.trace || !hasPassed) {
      console.log(text);
    }
    if (hasPassed) {
      passCount += 1;
    } else {
      console.log(`Seed ${seed} failed: npm run simulate -- --from ${seed}\n`);
    }
    if (resultCount % PROGRESS_INTERVAL === 0) {
      console.log(
        `Ran ${resultCount} of ${seedCount}; ${resultCount - passCount} failed.`,
      );
    }
  }

  function printSummary() {
    if (options.counts) {
      for (const name of Object.keys(totalsByName).sort()) {
        console.log(`${String(totalsByName[name]).padStart(7)}  ${name}`);
      }
    }
    const durationS = Math.round(process.uptime());
    console.log(`${passCount} of ${seedCount} seeds passed in ${durationS} s.`);
  }

  return {addResult, printSummary, hasPassed: () => passCount === seedCount};
}

async function runWorker(seeds, onResult) {
  const worker = fork('node_modules/.bin/jiti', ['dev/simulation/worker.js']);
  worker.on('message', onResult);
  worker.send({seeds, isRelease: options.release});
  await once(worker, 'close');
}

async function main() {
  const firstSeed = parsePositiveInteger('from');
  const seedCount = parsePositiveInteger('seeds');
  const processCount = Math.min(parsePositiveInteger('processes'), seedCount);
  const seeds = Array.from(
    {length: seedCount},
    (_, index) => firstSeed + index,
  );
  const seedGroups = Array.from({length: processCount}, (_, index) =>
    seeds.filter(seed => seed % processCount === index),
  );

  const report = createReport(seedCount);
  await Promise.all(
    seedGroups.map(group => runWorker(group, report.addResult)),
  );
  report.printSummary();
  process.exitCode = report.hasPassed() ? 0 : 1;
}

main();
