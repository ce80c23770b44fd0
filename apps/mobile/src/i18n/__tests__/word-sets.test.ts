import * as v from 'valibot';

import { tryWordSession } from '@/challenges/language/items';
import { languageRules } from '@/challenges/language/rules';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { LANGUAGE_CODES } from '../languages';
import { WORD_FILES, wordGroupsFor } from '../word-sets';

const LETTERS = {
  en: 'a-z',
  de: 'a-zäöüßé',
  fr: 'a-zàâæçéèêëîïôœùûüÿ',
  es: 'a-záéíñóúü',
  it: 'a-zàèéìòù',
  pt: 'a-záàâãçéêíóôõú',
  nl: 'a-záéèêëïóöü',
  pl: 'a-ząćęłńóśźż',
  ru: 'а-яё',
  tr: 'a-zâçğıİîöşûü',
  ar: '\u0621-\u0652',
  hi: '\u0900-\u0963',
  ja: '\u3005\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff',
  ko: '\uac00-\ud7a3',
  zh: '\u4e00-\u9fff',
};

const Id = v.pipe(v.string(), v.regex(/^[a-z][a-zA-Z]*$/));
const Group = v.strictObject({
  name: v.string(),
  words: v.string(),
  also: v.optional(v.record(v.string(), v.array(Id))),
  overlaps: v.optional(v.array(Id)),
});

const repeats = (items) => items.filter((item, at) => items.indexOf(item) !== at);
const textsOf = (groups) => groups.flatMap(({ words }) => words.map(({ text }) => text));

/** In Latin letters: a square character is nearly two wide, and a mark above or below takes no room. */
const widthOf = (text) =>
  text.replace(/\p{Mn}/gu, '').length + 0.75 * (text.match(/[\u3000-\ud7a3]/g)?.length ?? 0);

describe.each(LANGUAGE_CODES)('word set %s:', (code) => {
  const file = WORD_FILES[code]();
  const groups = wordGroupsFor(code);
  const ids = groups.map(({ id }) => id);
  const names = groups.map(({ name }) => name);
  const texts = textsOf(groups);

  it('follows the format', () => {
    const { issues = [] } = v.safeParse(v.record(Id, v.record(Id, Group)), file);
    expect(issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`)).toEqual([]);
  });

  it('has at least 8 domains of 3 groups of 8 words', () => {
    expect(Object.keys(file).length).toBeGreaterThanOrEqual(8);
    expect(Object.keys(file).filter((domain) => Object.keys(file[domain]).length < 3)).toEqual([]);
    expect(groups.filter(({ words }) => words.length < 8).map(({ id }) => id)).toEqual([]);
  });

  it('repeats no word, group id or group name', () => {
    expect([texts.map((text) => text.toLocaleLowerCase(code)), ids, names].flatMap(repeats)).toEqual([]);
  });

  it('gives second meanings to a group’s own words, and names only other real groups', () => {
    const strays = Object.values(file)
      .flatMap(Object.entries)
      .flatMap(([id, { words, also = {}, overlaps = [] }]) =>
        [
          ...Object.keys(also).filter((word) => !words.split(', ').includes(word)),
          ...[...Object.values(also).flat(), ...overlaps].filter(
            (other) => other === id || !ids.includes(other),
          ),
        ].map((stray) => `${id}: ${stray}`),
      );
    expect(strays).toEqual([]);
  });

  it('is written in the language’s own letters, in NFC', () => {
    const spelling = new RegExp(`^[${LETTERS[code]}]+([ ’\u00ad-]{1,2}[${LETTERS[code]}]+)*$`, 'i');
    expect([...texts, ...names].filter((text) => !spelling.test(text) || text !== text.normalize())).toEqual(
      [],
    );
  });

  it('fits the stage', () => {
    expect(texts.filter((text) => widthOf(text) > 14)).toEqual([]);
    expect(names.filter((name) => widthOf(name) > 32)).toEqual([]);
  });

  it('is not a copy of another language’s set', () => {
    const own = new Set(texts);
    const copied = LANGUAGE_CODES.slice(0, LANGUAGE_CODES.indexOf(code)).filter(
      (other) => textsOf(wordGroupsFor(other)).filter((text) => own.has(text)).length > 0.6 * own.size,
    );
    expect(copied).toEqual([]);
  });

  it('deals every level in 19 tries of 20, and uses every word and group', () => {
    const dealt = languageRules.levels.flatMap((level, index) => {
      const random = seededRandom(index);
      const sessions = range(40)
        .map(() => tryWordSession(groups, level, random))
        .filter(Boolean);
      expect(sessions.length).toBeGreaterThanOrEqual(38);
      return sessions.flat();
    });
    const seen = new Set(dealt.flatMap(({ words, sharedGroup }) => [...words, sharedGroup]));
    expect([...texts, ...names].filter((text) => !seen.has(text))).toEqual([]);
  });
});
