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

const EXCLUDED_SELECTOR = [
  // The preview's stand-ins for native views.
  '#system, [data-testid=map], .date-picker',
  // The scrim of a sheet.
  '[role=dialog] div:empty',
  // The transparent input over the sign-in code's cells.
  '[autocomplete=one-time-code]',
].join(', ');

/** Resolves to a message for each contrast or label fault. */
export async function auditContrastAndLabels(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
  const violations = await page.evaluate(
    async args => (await window.axe.run(...args)).violations,
    [
      {exclude: EXCLUDED_SELECTOR},
      {runOnly: AXE_RULES, resultTypes: ['violations'], selectors: false},
    ],
  );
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
        // The calendar library wraps each cell, even a blank one, in pressables.
        target.matches('div:not([role], :has([role]))') &&
          name &&
          `role: "${name}" has none`,
        Math.min(width, height) < minSize &&
          `target-size: "${name}" is ${width}x${height}`,
      ].filter(Boolean);
    });
}

/** Resolves to a message for each touch target that is small or has no role. */
export function auditTouchTargets(page) {
  return page.evaluate(listTargetViolations, {
    minSize: MIN_TARGET_SIZE,
    excludedSelector: EXCLUDED_SELECTOR,
  });
}
