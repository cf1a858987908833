import { createI18n } from './createI18n';
import { TRANSLATIONS } from './translations';

/** Maps each key path to the sorted placeholders of its text. */
function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    return [[path, [...new Set(node.match(/{{\w+/g))].sort()]];
  }
  return Object.entries(node).flatMap(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
}

test.each(['de', 'es', 'fr'])(
  '%s has the same keys and placeholders as English',
  language => {
    expect(
      Object.fromEntries(listPlaceholders(TRANSLATIONS[language])),
    ).toEqual(Object.fromEntries(listPlaceholders(TRANSLATIONS.en)));
  },
);

test('an integer placeholder follows the number format, not the language', () => {
  const i18n = createI18n('en', '1.234,56');

  expect(
    i18n.t('example', {
      defaultValue: '{{rowCount, integer}} rows',
      rowCount: 50000,
    }),
  ).toBe('50.000 rows');
});
