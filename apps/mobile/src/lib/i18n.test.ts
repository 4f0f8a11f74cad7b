test('plural rules are real where the engine has none, as in Hermes', () => {
  const builtIn = Intl.PluralRules;
  delete Intl.PluralRules;
  jest.isolateModules(() => {
    const { i18n } = jest.requireActual('./i18n');
    const meters = { meters_one: 'licznik', meters_few: 'liczniki', meters_many: 'liczników' };
    i18n.addResourceBundle('pl', 'common', meters);
    const words = [1, 3, 5].map((count) => i18n.t('meters', { count, lng: 'pl' }));
    expect(words).toEqual(['licznik', 'liczniki', 'liczników']);
  });
  Intl.PluralRules = builtIn;
});
