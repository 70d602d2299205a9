import {chromium} from '@playwright/test';
import {launchPhone} from '../../e2e/support/launchPhone';
import playwrightConfig from '../../playwright.config';
import {captureScene} from './captureScene';

const CONCURRENT_PHONE_COUNT = 4;
// Several phones download the sample company at once.
const ACTION_TIMEOUT_MS = 120_000;

/** Scenes with the same user and device settings share one phone. */
function groupByPhone(scenes) {
  const scenesByKey = {};
  for (const scene of scenes) {
    const key = scene.isIsolated
      ? scene.name
      : JSON.stringify([scene.user, scene.deviceId, scene.settings]);
    scenesByKey[key] = [...(scenesByKey[key] ?? []), scene];
  }
  return Object.values(scenesByKey).sort((a, b) => b.length - a.length);
}

function watchConsole(context, reportFault) {
  context.on('weberror', webError => reportFault(webError.error().stack));
  context.on('console', message => {
    // A message without arguments is Chromium's log of a request that a scene fails.
    const isFromApp = message.args().length > 0;
    const isSimulated = message.text().includes('deviceFault is');
    if (
      isFromApp &&
      !isSimulated &&
      ['error', 'warning'].includes(message.type())
    ) {
      reportFault(`console ${message.type()}: ${message.text()}`);
    }
  });
}

async function preparePhone(run, {user, deviceId, settings}) {
  const member = run.sceneData.members[user];
  const phone = await launchPhone(run, {
    member,
    deviceId,
    position: member?.position,
    ...(settings?.fontScale && {fontScale: settings.fontScale}),
  });
  // A skeleton would otherwise repaint the page at every frame.
  await phone.page.emulateMedia({reducedMotion: 'reduce'});
  if (settings) {
    // Signing in needs the server, and a restart empties the query cache.
    await phone.waitUntilIdle();
    await phone.restart({settings});
  }
  return phone;
}

/** Saves each of `scenes` in each of `variants`, and passes faults to `reportFault`. */
export async function captureScenes({scenes, ...options}) {
  const {launchOptions} = playwrightConfig.use;
  const run = {
    ...options,
    browser: await chromium.launch(launchOptions),
    onContextCreated(context) {
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      watchConsole(context, options.reportFault);
    },
  };
  const groups = groupByPhone(scenes);

  async function captureRemainingGroups() {
    while (groups.length > 0) {
      const group = groups.shift();
      const phone = await preparePhone(run, group[0]);
      for (const scene of group) {
        await captureScene(phone, scene, run).catch(error =>
          run.reportFault(`${scene.name}: ${error.message}`),
        );
      }
      await phone.page.context().close();
    }
  }

  try {
    await Promise.all(
      Array.from({length: CONCURRENT_PHONE_COUNT}, captureRemainingGroups),
    );
  } finally {
    await run.browser.close();
  }
}
