import {createDateFormatters} from './dateFormatters';
import {createNumberFormatters} from './numberFormatters';
import {i18n} from '.';

// Date ranges such as "10–12 March" need the day before the month.
const DATE_LOCALES = {en: 'en-GB', es: 'es'};

/**
 * Creates the functions that format values for people.
 *
 * @param {object} settings
 * @param {'en' | 'es'} settings.language
 * @param {string} [settings.regionCode] Selects the decimal and group marks.
 * @param {string} settings.timeZone The zone of every displayed date and time.
 * @param {string} settings.currency An ISO 4217 code.
 * @param {() => number} settings.getTime The current time in milliseconds.
 */
export function createFormatters({
  language,
  regionCode,
  timeZone,
  currency,
  getTime,
}) {
  const t = i18n.getFixedT(language, 'common');
  const numberLocale = regionCode ? `${language}-${regionCode}` : language;
  return {
    ...createNumberFormatters({t, locale: numberLocale, currency}),
    ...createDateFormatters({
      t,
      locale: DATE_LOCALES[language],
      timeZone,
      getTime,
    }),
  };
}
