import {v7 as createId} from 'uuid';
import {createDevSession} from '../../dev/api/members';
import {DEFAULT_SIZE, parseSize} from '../../dev/preview/phoneUrl';
import {Phone} from './Phone';

const LANGUAGE_TAGS = {en: 'en-US', es: 'es-MX'};

/**
 * Opens the app in a new browser context, signed in as `member` if given.
 * `onContextCreated` runs before the app loads.
 */
export async function launchPhone(
  {apiUrl, browser, previewUrl, onContextCreated},
  {
    member,
    deviceId = member?.id ?? createId(),
    link,
    language = 'en',
    size = DEFAULT_SIZE,
    theme = 'light',
    timeZone = 'UTC',
    ...settings
  } = {},
) {
  const context = await browser.newContext({
    baseURL: previewUrl,
    colorScheme: theme,
    // Chromium applies `text-size-adjust` only when it emulates a phone.
    isMobile: 'fontScale' in settings,
    timezoneId: timeZone,
    viewport: parseSize(size),
  });
  onContextCreated(context);
  const phone = new Phone(await context.newPage(), deviceId);
  await phone.restart({
    settings: {languageTag: LANGUAGE_TAGS[language], ...settings},
  });
  if (member) {
    await phone.signIn(await createDevSession(apiUrl, member.email));
  }
  if (link) {
    await phone.openLink(link);
  }
  return phone;
}
