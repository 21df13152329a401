// What Node and browsers have, but Hermes 0.14 with the polyfills of React Native 0.83 and Expo 55 does not.
const MISSING_GLOBALS = [
  'FinalizationRegistry',
  'Iterator',
  'Temporal',
  'WebAssembly',
  'CompressionStream',
  'DecompressionStream',
  'MessageChannel',
  'crypto',
  'indexedDB',
  'localStorage',
];
const MISSING_METHODS = [
  'toSorted',
  'isWellFormed',
  'toWellFormed',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'throwIfAborted',
  'formatRange',
  'formatToParts',
];
export const MISSING_STATIC_MEMBERS = {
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
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};

const message = 'Hermes, the JavaScript engine of the phone apps, lacks it.';

/** ESLint rules for the code that runs on a phone. */
export const HERMES_RULES = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...['union', 'intersection'].map((property) => ({ property, allowObjects: ['z'], message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
};

/** Options of `no-restricted-syntax`, which every later setting of that rule must include. */
export const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector:
      "CallExpression > MemberExpression[property.name!='next'] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']",
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
  {
    selector:
      'JSXOpeningElement[name.name=/^(Switch|ActivityIndicator|ScrollView)$/] > JSXAttribute[name.name="aria-label"]',
    message: 'This component ignores aria-label on a phone. Use accessibilityLabel.',
  },
  {
    selector:
      "JSXElement > JSXExpressionContainer > LogicalExpression[operator='&&'][left.property.name=/^(length|size)$/]",
    message: 'A 0 outside Text is an error on a phone. Compare it with 0.',
  },
];
