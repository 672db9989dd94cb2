import * as de from '../../src/i18n/locales/de';
import * as en from '../../src/i18n/locales/en';
import * as fr from '../../src/i18n/locales/fr';

/** Maps each key path to its sorted placeholder names. */
function listPlaceholdersByKey(node, keyPath = '') {
  if (typeof node === 'string') {
    return { [keyPath]: [...new Set(node.match(/(?<={{)\w+/g))].sort() };
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) =>
      listPlaceholdersByKey(child, `${keyPath}/${key}`),
    ),
  );
}

it.each([
  ['French', fr],
  ['German', de],
])('%s has the keys and placeholders of English', (_name, locale) => {
  expect(listPlaceholdersByKey(locale)).toEqual(listPlaceholdersByKey(en));
});

it('has no breaking space beside French punctuation', () => {
  expect(JSON.stringify(fr).match(/\S+ [:;?!»%]|« \S+/g)).toBeNull();
});
