import '../../../test/all-language-packs';
import { getLanguagePack } from '../language-packs';
import { LANGUAGE_CODES, resolveLanguage } from '../languages';
import { createTranslator } from '../translator';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SAMPLE_COUNTS = [...Array(202).keys()];

function flatten(strings, path = '') {
  if (typeof strings === 'string') return { [path]: strings };
  return Object.assign(
    {},
    ...Object.entries(strings).map(([key, inner]) => flatten(inner, path ? `${path}.${key}` : key)),
  );
}

const placeholdersIn = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
const english = flatten(getLanguagePack('en').strings);

describe.each(LANGUAGE_CODES)('strings %s:', (language) => {
  const strings = flatten(getLanguagePack(language).strings);
  const plurals = new Intl.PluralRules(language);

  test('every key is there, with every plural form of the language', () => {
    const expected = Object.keys(english).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? plurals.resolvedOptions().pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
        : key,
    );
    expect(Object.keys(strings).sort()).toEqual([...new Set(expected)].sort());
  });

  test('every placeholder is there, and no text is empty', () => {
    const sampleForms = SAMPLE_COUNTS.map((count) => plurals.select(count));
    const faulty = Object.entries(strings).filter(([key, text]) => {
      const form = key.match(PLURAL_SUFFIX)?.[1];
      // A form for one number alone may say it in a word, as Arabic's dual does.
      const mayOmitCount = sampleForms.filter((sampleForm) => sampleForm === form).length === 1;
      const needed = (some) =>
        String(placeholdersIn(some).filter((name) => !(mayOmitCount && name.startsWith('{{count'))));
      return text === '' || needed(text) !== needed(english[key.replace(PLURAL_SUFFIX, '_other')]);
    });
    expect(faulty).toEqual([]);
  });

  test.each(['logic.items', 'logic.clues', 'flexibility.shapes', 'flexibility.fills', 'ranks'])(
    'no two of %s read alike',
    (area) => {
      const texts = Object.keys(strings)
        .filter((key) => key.startsWith(`${area}.`))
        .map((key) => strings[key]);
      expect([...new Set(texts)]).toEqual(texts);
    },
  );

  if (language === 'en') return;
  test('it is not left in English', () => {
    const untranslated = Object.keys(english).filter((key) => strings[key] === english[key]);
    expect(untranslated.length / Object.keys(english).length).toBeLessThan(0.1);
  });
});

test.each([
  ['en', 'common.points', { count: 1234 }, /^1,234 points$/],
  ['de', 'common.points', { count: 1234 }, /^1\.234 Punkte$/],
  ['ru', 'common.days', { count: 21 }, /^21\sдень$/],
  ['ru', 'common.days', { count: 3 }, /^3\sдня$/],
  ['ru', 'common.days', { count: 11 }, /^11\sдней$/],
  ['hi', 'common.points', { count: 123_456 }, /^1,23,456\s/],
  ['tr', 'category.best', { accuracy: 70 }, /%70/],
])('%s writes %s with %j in its own way', (language, key, values, expected) => {
  expect(createTranslator(language).t(key, values)).toMatch(expected);
});

test.each([
  ['system', ['de', 'en'], 'de'],
  ['system', ['sv', 'fr'], 'fr'],
  ['system', ['sv', null], 'en'],
  ['ja', ['de'], 'ja'],
])('the setting %s on a device that speaks %j gives %s', (setting, device, language) => {
  expect(resolveLanguage(setting, device)).toBe(language);
});
