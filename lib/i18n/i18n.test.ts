import { i18n } from './i18n';

afterEach(() => jest.restoreAllMocks());

it.each([
  [1, '1 photo'],
  [2, '2 photos'],
])('selects the plural of %d without Intl.PluralRules, which Hermes lacks', (count, expected) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  expect(i18n.t('reports.photoCount', { count })).toBe(expected);
});
