import {createLocale} from './locale';

test("takes the phone's first language and currency", () => {
  const locale = createLocale({
    getLocales: () => [{languageTag: 'es-MX'}, {languageTag: 'en-US'}],
    getCountry: () => 'MX',
    getTimeZone: () => 'America/Mexico_City',
    getCurrencies: () => ['MXN', 'USD'],
  });

  expect(locale).toEqual({
    languageTag: 'es-MX',
    regionCode: 'MX',
    timeZone: 'America/Mexico_City',
    currencyCode: 'MXN',
  });
});
