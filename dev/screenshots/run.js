import {parseArgs} from 'node:util';
import {preview} from 'vite';
import buildServerAndPreview from '../../e2e/support/buildServerAndPreview';
import {toTimeMs} from '../../src/domain/time';
import {createServerClock} from '../api/createServerClock';
import {startTemporaryBackend} from '../backend/startTemporaryBackend';
import {createViteConfig} from '../preview/createViteConfig';
import {seedCompany} from '../seed/seedCompany';
import {OUTPUT_DIRECTORY} from './captureScene';
import {captureScenes} from './captureScenes';
import {createSceneData, SCENE_INSTANT} from './createSceneData';
import {SCENES} from './scenes';
import {VARIANTS} from './variants';

const HISTORY_DAY_COUNT = 14;

function filterByName(items, pattern) {
  const matches = items.filter(({name}) => new RegExp(pattern).test(name));
  if (matches.length === 0) {
    throw new Error(`No scene or variant name matches /${pattern}/`);
  }
  return matches;
}

function reportFault(message) {
  console.error(message);
  process.exitCode = 1;
}

const {values: patterns} = parseArgs({
  options: {
    scene: {type: 'string', default: ''},
    variant: {type: 'string', default: ''},
  },
});
const scenes = filterByName(SCENES, patterns.scene);
const variants = filterByName(VARIANTS, patterns.variant);

await buildServerAndPreview();
const backend = await startTemporaryBackend();
const server = await preview(createViteConfig({...backend, port: 0}));
try {
  const {apiUrl} = backend;
  await createServerClock(apiUrl).jumpTo(toTimeMs(SCENE_INSTANT));
  const company = await seedCompany(apiUrl, {
    historyDayCount: HISTORY_DAY_COUNT,
  });
  console.log(
    `Saving ${scenes.length} scenes in ${variants.length} variants to ${OUTPUT_DIRECTORY}/`,
  );
  await captureScenes({
    apiUrl,
    previewUrl: server.resolvedUrls.local[0],
    sceneData: await createSceneData(apiUrl, company),
    scenes,
    variants,
    reportFault,
  });
} finally {
  await server.close();
  await backend.stop();
}
