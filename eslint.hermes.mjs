// Node and Chromium have these APIs, so Jest and the preview would not reveal their use.

const message = 'Hermes in React Native 0.86 lacks this API.';

const MISSING_GLOBALS = ['Buffer', 'FinalizationRegistry', 'TextDecoder', 'structuredClone'];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

const MISSING_METHODS = [
  'formatRange',
  'throwIfAborted',
  'toSorted',
  // These methods of luxon need a missing Intl constructor.
  'toHuman',
  'toRelative',
  'toRelativeCalendar',
];

export const hermesRules = {
  files: ['index.js', 'src/**/*.{ts,tsx}'],
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
      ...MISSING_METHODS.map((property) => ({ property, message })),
    ],
  },
};
