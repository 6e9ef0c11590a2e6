import { ru } from './ru';
import { uz } from './uz';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flatten(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the placeholders of its last form. */
function listPlaceholders(resources) {
  return Object.fromEntries(
    flatten(resources).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, ''),
      [...new Set(text.match(/\{\{\w+/g))].sort(),
    ]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(ru)).toEqual(listPlaceholders(uz));
});

it.each([
  ['uz', uz],
  ['ru', ru],
])('has every plural form in %s', (locale, resources) => {
  const keys = flatten(resources).map(([key]) => key);
  const categories = new Intl.PluralRules(locale).resolvedOptions()
    .pluralCategories;
  const expectedKeys = [...flatten(uz), ...flatten(ru)]
    .filter(([key]) => PLURAL_SUFFIX.test(key))
    .flatMap(([key]) =>
      categories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

it('writes Uzbek apostrophes as U+02BB and U+02BC', () => {
  expect(
    flatten(uz).filter(([, text]) => /\p{L}['‘’`]\p{L}/u.test(text)),
  ).toEqual([]);
});
