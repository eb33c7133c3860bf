import createI18n from '../createI18n';

// The Jest setup deletes the built-in Intl.PluralRules, so these tests run on the polyfill.
describe('plurals', () => {
  test.each([
    [1, '1 wynik'],
    [2, '2 wyniki'],
    [5, '5 wyników'],
    [12, '12 wyników'],
    [22, '22 wyniki'],
  ])('Polish count %d gives "%s"', (count, expected) => {
    const { t } = createI18n('pl');

    expect(t('export.resultCount', { count })).toBe(expected);
  });

  test('French count 0 takes the singular', () => {
    const { t } = createI18n('fr');

    expect(t('export.resultCount', { count: 0 })).toBe('0 résultat');
  });
});

describe('interpolation', () => {
  test('the lowercase format lowercases the value', () => {
    const { t } = createI18n('en');

    expect(t('home.todayDose', { medication: 'Warfarin' })).toBe(
      'Today’s warfarin',
    );
  });

  test('German keeps the capital letter of a medication', () => {
    const { t } = createI18n('de');

    expect(t('home.todayDose', { medication: 'Marcumar' })).toBe(
      'Heute: Marcumar',
    );
  });

  test('a value is not HTML-escaped', () => {
    const { t } = createI18n('en');

    expect(t('common.labelledValue', { label: 'A & B', value: '<5' })).toBe(
      'A & B: <5',
    );
  });
});

test('an unsupported language falls back to English', () => {
  expect(createI18n('ja').t('common.today')).toBe('Today');
});
