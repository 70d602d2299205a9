import {applyLanguage, i18n} from '.';

it.each([
  [null, 'es-MX', 'es'],
  ['en', 'es-MX', 'en'],
  ['es', 'fr-FR', 'es'],
  [null, 'fr-FR', 'en'],
])(
  'resolves preference %s on a %s phone to %s',
  (preferredLanguage, deviceLanguageTag, expected) => {
    applyLanguage(preferredLanguage, deviceLanguageTag);

    expect(i18n.language).toBe(expected);
  },
);
