const MISSING_INTL_MEMBERS = [
  'supportedValuesOf',
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
];

const message = 'Hermes does not implement this call correctly on iOS or Android.';

/** Bans calls that work in Node and Chromium but fail on a phone. */
export const hermesRestrictions = {
  'no-restricted-properties': [
    'error',
    ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message })),
    ...['formatToParts', 'formatRange', 'toSorted'].map((property) => ({ property, message })),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
    { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use absoluteFill.' },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message },
    { selector: 'ImportDeclaration[source.value="dayjs/plugin/timezone"]', message },
  ],
};
