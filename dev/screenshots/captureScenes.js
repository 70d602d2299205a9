import path from 'node:path';
import {chromium} from '@playwright/test';
import {launchPhone} from '../../e2e/support/launchPhone';
import playwrightConfig from '../../playwright.config';
import {auditContrastAndLabels, auditTouchTargets} from './auditAccessibility';
import {VARIANTS} from './variants';

export const OUTPUT_DIRECTORY = 'build/screenshots';

const CONCURRENT_PHONE_COUNT = 4;
const [DEFAULT_VARIANT] = VARIANTS;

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

/** Keeps ages constant, and a loading screen's request from timing out. */
function resetClock(phone, {frozenTimeMs}) {
  return phone.evaluate(
    ({adapters}, timeMs) => adapters.clock.jumpToOffset(timeMs - Date.now()),
    frozenTimeMs,
  );
}

async function openScene(phone, scene, sceneData) {
  const {link = '', steps = [], isSubmitted} = scene;
  await resetClock(phone, sceneData);
  await phone.setAppearance(DEFAULT_VARIANT.appearance);
  await phone.remountApp(
    link.replace(/{(\w+)}/g, (_match, key) => sceneData.linkValues[key]),
  );
  for (const step of steps) {
    await phone.waitUntilSettled();
    await step({phone, sceneData});
  }
  if (isSubmitted) {
    await phone.waitUntilSettled();
    await phone.page.getByRole('button').last().click();
  }
}

/** Runs in the page, and returns whether any view moved. */
function scrollViewsToEnd() {
  return [...document.querySelectorAll('div')]
    .filter(view => getComputedStyle(view).overflowY === 'auto')
    .map(view => {
      const previousOffset = view.scrollTop;
      view.scrollTop = view.scrollHeight;
      return view.scrollTop > previousOffset;
    })
    .includes(true);
}

/** A virtualized list grows as it is scrolled. */
async function scrollToEnd(phone) {
  do {
    await phone.waitUntilSettled();
  } while (await phone.page.evaluate(scrollViewsToEnd));
}

async function captureScene(phone, scene, {sceneData, variants, reportFault}) {
  await openScene(phone, scene, sceneData);
  // Contrast and labels are slow to audit, and vary with neither size nor language.
  const auditedThemes = new Set();
  for (const {name, appearance} of variants) {
    const fileName = path.join(name, `${scene.name}.png`);
    await resetClock(phone, sceneData);
    await phone.setAppearance(appearance);
    if (scene.isScrolledToEnd) {
      await scrollToEnd(phone);
    }
    await phone.takeScreenshot(path.join(OUTPUT_DIRECTORY, fileName));
    const messages = await auditTouchTargets(phone.page);
    if (!auditedThemes.has(appearance.theme)) {
      auditedThemes.add(appearance.theme);
      messages.push(...(await auditContrastAndLabels(phone.page)));
    }
    messages.forEach(message => reportFault(`${fileName}: ${message}`));
  }
}

/** Saves each of `scenes` in each of `variants`, and passes faults to `reportFault`. */
export async function captureScenes({scenes, ...options}) {
  const {actionTimeout, launchOptions} = playwrightConfig.use;
  const run = {
    ...options,
    browser: await chromium.launch(launchOptions),
    onContextCreated: context => context.setDefaultTimeout(actionTimeout),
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
