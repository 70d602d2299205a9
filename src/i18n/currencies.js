import currencyNames from './locales/en/currencies.json';
import {i18n} from '.';

/** The ISO 4217 codes of the currencies in circulation. Their names come from Unicode CLDR. */
export const CURRENCY_CODES = Object.keys(currencyNames);

/** Formats `USD` as `US Dollar (USD)`. */
export function formatCurrencyName(code) {
  return CURRENCY_CODES.includes(code)
    ? `${i18n.t(`currencies:${code}`)} (${code})`
    : code;
}
