afterEach(() => jest.restoreAllMocks());

it.each([
  [0, 'Export'],
  [1, 'Export 1 entry'],
  [2, 'Export 2 entries'],
])('pluralizes count %i without Intl.PluralRules, as on Hermes', (count, expected) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  expect(jest.requireActual('./i18n').t('calendar.export', { count })).toBe(expected);
});
