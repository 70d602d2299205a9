// Hermes lacks Intl.PluralRules, which i18next reads when it initializes.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import * as en from './locales/en';
import * as es from './locales/es';

const DEFAULT_LANGUAGE = 'en';
const resources = {en, es};

export const LANGUAGES = Object.keys(resources);
export const NAMESPACES = Object.keys(en);

export const i18n = createInstance();

i18n.init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});

/**
 * Switches to the first supported language among the user's preference and the
 * phone's language.
 *
 * @param {string | null} preferredLanguage Null follows the phone.
 * @param {string} deviceLanguageTag For example `es-MX`.
 */
export function applyLanguage(preferredLanguage, deviceLanguageTag) {
  const [deviceLanguage] = deviceLanguageTag.split('-');
  const language = [preferredLanguage, deviceLanguage, DEFAULT_LANGUAGE].find(
    candidate => LANGUAGES.includes(candidate),
  );
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
}
