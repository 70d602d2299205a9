/**
 * Runs in the page. react-native-web drops `maxFontSizeMultiplier`,
 * `allowFontScaling` and `adjustsFontSizeToFit`, so this reads them from React's
 * tree and applies them as a phone would.
 */
export function applyTextSizeLimits(fontScale) {
  function findTextProps(element) {
    const key = Object.keys(element).find(name => /^__reactFiber/.test(name));
    let fiber = element[key];
    while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName)) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps ?? {};
  }

  for (const element of document.querySelectorAll('[dir=auto]')) {
    const props = findTextProps(element);
    const maxScale =
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    if (maxScale < fontScale) {
      element.style.textSizeAdjust = `${maxScale * 100}%`;
    }
    if (props.adjustsFontSizeToFit) {
      element.style.zoom = 1;
      while (
        element.scrollWidth > element.clientWidth &&
        element.style.zoom > 0.3
      ) {
        element.style.zoom -= 0.05;
      }
    }
  }
}
