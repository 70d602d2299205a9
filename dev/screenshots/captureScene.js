import path from 'node:path';
import {applyTextSizeLimits} from './applyTextSizeLimits';
import {auditContrastAndLabels, auditTouchTargets} from './auditAccessibility';
import {VARIANTS} from './variants';

export const OUTPUT_DIRECTORY = 'build/screenshots';

const [DEFAULT_VARIANT] = VARIANTS;

/** Keeps ages constant, and a snackbar or a pending request from timing out. */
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
  // A phone has no hover state.
  await phone.page.mouse.move(0, 0);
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
  while (await phone.page.evaluate(scrollViewsToEnd)) {
    await phone.waitUntilSettled();
  }
}

/** Saves and audits `scene` in each of `variants`. */
export async function captureScene(
  phone,
  scene,
  {sceneData, variants, reportFault},
) {
  await openScene(phone, scene, sceneData);
  const topHeading =
    scene.topHeading &&
    (await phone.page
      .getByRole('heading', {name: scene.topHeading})
      .elementHandle());
  const fontScale = scene.settings?.fontScale ?? 1;
  // Contrast and labels are slow to audit, and vary with neither size nor language.
  const auditedThemes = new Set();
  for (const {name, appearance} of variants) {
    const fileName = path.join(name, `${scene.name}.png`);
    await resetClock(phone, sceneData);
    await phone.setAppearance(appearance);
    await phone.waitUntilSettled();
    await phone.page.evaluate(applyTextSizeLimits, fontScale);
    await topHeading?.evaluate(heading => heading.scrollIntoView());
    if (scene.isScrolledToEnd) {
      await scrollToEnd(phone);
    }
    await phone.page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
    await resetClock(phone, sceneData);
    const messages = await auditTouchTargets(phone.page);
    if (!auditedThemes.has(appearance.theme)) {
      auditedThemes.add(appearance.theme);
      messages.push(...(await auditContrastAndLabels(phone.page)));
    }
    messages.forEach(message => reportFault(`${fileName}: ${message}`));
  }
}
