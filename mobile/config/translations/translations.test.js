import { translations } from '.';

const PLURAL_SUFFIX = /_(one|other)$/;

/** Each key, with the names of the values that its text takes. */
function placeholdersByKey(node, prefix = '') {
  return Object.entries(node).reduce((found, [key, value]) => {
    if (typeof value !== 'string') return { ...found, ...placeholdersByKey(value, `${prefix}${key}.`) };
    return { ...found, [prefix + key.replace(PLURAL_SUFFIX, '')]: value.match(/{{\w+}}/g)?.sort() ?? [] };
  }, {});
}

test('Turkish has every English text, with the same values in it', () => {
  expect(placeholdersByKey(translations.tr)).toEqual(placeholdersByKey(translations.en));
});
