import {AxeBuilder} from '@axe-core/playwright';

const MIN_TARGET_SIZE = 44;

// The rules that also apply to a phone; the others concern HTML documents.
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
  'select-name',
];

// What the preview draws in place of the phone's own views.
const PREVIEW_SELECTOR = '#system, [data-testid=map], .date-picker';

async function listAxeViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .withRules(AXE_RULES)
    .exclude(PREVIEW_SELECTOR)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.any[0]?.message} in ${node.html}`),
  );
}

/** Runs in the page. react-native-web gives every pressable a tab index. */
function listTargetViolations({minSize, excludedSelector}) {
  return [...document.querySelectorAll('[tabindex="0"], input, select')]
    .filter(
      target => !target.closest(`${excludedSelector}, [aria-hidden=true]`),
    )
    .filter(target => target.offsetHeight > 0)
    .flatMap(target => {
      const {offsetWidth: width, offsetHeight: height} = target;
      const name = target.ariaLabel ?? target.textContent;
      return [
        target.matches('div:not([role])') && `role: "${name}" has none`,
        Math.min(width, height) < minSize &&
          `target-size: "${name}" is ${width}x${height}`,
      ].filter(Boolean);
    });
}

/** Resolves to a message for each contrast, label, role or target size fault. */
export async function auditAccessibility(page) {
  return [
    ...(await listAxeViolations(page)),
    ...(await page.evaluate(listTargetViolations, {
      minSize: MIN_TARGET_SIZE,
      excludedSelector: PREVIEW_SELECTOR,
    })),
  ];
}
