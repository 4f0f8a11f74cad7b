import { i18n } from './i18n';

test('plurals do not need Intl.PluralRules, which Hermes lacks', () => {
  const rules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('not a constructor');
  });
  const titles = [0, 1, 3].map((count) => i18n.t('dashboard:phases.title', { count }));
  expect(rules).toHaveBeenCalled();
  expect(titles).toEqual(['Phases', 'Phase', 'Phases']);
});
