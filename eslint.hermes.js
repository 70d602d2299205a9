// Jest and the preview run on V8, which hides these gaps in Hermes and in React
// Native's polyfills.
const message = 'Missing or unreliable on Hermes; see docs/phone-builds.md.';

const UNSUPPORTED_GLOBALS = [
  'DOMException',
  'FinalizationRegistry',
  'Iterator',
  'structuredClone',
  'TextDecoder',
  'URL',
];

const UNSUPPORTED_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  crypto: ['randomUUID', 'subtle'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  signal: ['reason'],
};

const UNSUPPORTED_METHODS = [
  // AbortSignal
  'throwIfAborted',
  // Array
  'toSorted',
  // Intl formatters
  'formatRange',
  'formatToParts',
  // Set
  'difference',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'union',
  // String
  'isWellFormed',
  'toWellFormed',
];

const UNSUPPORTED_INTL_OPTIONS = ['dayPeriod', 'notation', 'signDisplay'];

module.exports = {
  'no-restricted-globals': [
    'error',
    ...UNSUPPORTED_GLOBALS.map(name => ({name, message})),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(
      ([object, properties]) =>
        properties.map(property => ({object, property, message})),
    ),
    ...UNSUPPORTED_METHODS.map(property => ({property, message})),
    {
      property: 'getCurrentPosition',
      message: 'On iOS it stops the active watch; use watchPosition.',
    },
  ],
  'no-restricted-syntax': [
    'error',
    ...UNSUPPORTED_INTL_OPTIONS.map(name => ({
      selector: `Property[key.name="${name}"]`,
      message,
    })),
    {selector: 'Property[key.name="style"][value.value="unit"]', message},
    {
      selector:
        'NewExpression[callee.object.name="Intl"] Property[key.name="timeZone"][value.value!="UTC"]',
      message: 'Hermes rejects some valid zones; use src/domain/time.js.',
    },
  ],
};
