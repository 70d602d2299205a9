export const DEFAULT_SIZE = '390x844';

export function parseSize(size) {
  const [width, height] = size.split('x').map(Number);
  return {width, height};
}

/**
 * The URL that launches the app on the device `deviceName`, at the deep link
 * path `link`, after applying `settings` to the device.
 */
export function createPhoneUrl({deviceName, link = '', settings = {}}) {
  const parameters = new URLSearchParams({
    device: deviceName,
    link,
    settings: JSON.stringify(settings),
  });
  return `/phone.html?${parameters}`;
}
