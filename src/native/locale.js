/** @returns {import('./adapterTypes').Locale} */
export function createLocale(Localize) {
  return {
    languageTag: Localize.getLocales()[0].languageTag,
    regionCode: Localize.getCountry(),
    timeZone: Localize.getTimeZone(),
    currencyCode: Localize.getCurrencies()[0],
  };
}
