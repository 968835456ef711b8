import { i18n } from '.';

afterEach(() => jest.restoreAllMocks());

test('leaves people’s text unescaped', () => {
  expect(i18n.t('common.increase', { label: 'Mac & "cheese"' })).toBe('Increase Mac & "cheese"');
});

test('picks English plurals on an engine without Intl.PluralRules', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const counts = [0, 1, 2].map((count) => i18n.t('reports.orders', { count }));

  expect(Intl.PluralRules).toHaveBeenCalled();
  expect(counts).toEqual(['0 orders', '1 order', '2 orders']);
});
