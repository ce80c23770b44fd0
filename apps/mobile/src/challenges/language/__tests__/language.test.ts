import { LANGUAGE_CODES } from '@/i18n/languages';
import { translatorFor } from '@/i18n/translator';
import { wordGroupsFor } from '@/i18n/word-sets';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { language } from '..';
import { languageChecker } from '../../../../test/checkers/language';
import { vocabularyOf } from '../../../../test/vocabulary';
import { tryWordSession } from '../items';
import { spellingSinglesOut } from '../spelling';

const { t } = translatorFor('en');
const deal = (level, seed, code = 'en') =>
  language.generateTrials(language.levels[level - 1], { random: seededRandom(seed), language: code });

/** The last word is the outsider. */
function item(list, sharedGroup = '', outsiderGroup = '') {
  const words = list.split(', ');
  return { words, outsider: words.at(-1), sharedGroup, outsiderGroup };
}

describe('meaning', () => {
  it('case 5: orange never meets the colours', () => {
    const groups = wordGroupsFor('en').filter(({ id }) => ['fruit', 'colours'].includes(id));
    const level = { ...language.levels[0], trials: 2 };
    const dealt = range(200)
      .flatMap((seed) => tryWordSession(groups, level, seededRandom(seed)) ?? [])
      .flatMap(({ words }) => words);
    expect(dealt).toEqual(expect.arrayContaining(['red', 'blue', 'green', 'banana']));
    expect(dealt).not.toContain('orange');
  });

  it.each(LANGUAGE_CODES)('case 5: no word of %s meets a group that it also fits', (code) => {
    const clashes = range(10)
      .flatMap((index) => deal(index + 1, index, code))
      .map(({ words }) => words.map((word) => vocabularyOf(code).get(word)))
      .filter((entries) => entries.some(({ fits }) => entries.some(({ group }) => fits.indexOf(group) > 0)));
    expect(clashes).toEqual([]);
  });

  it('gives up on a set that is too small for a session', () => {
    expect(tryWordSession(wordGroupsFor('en').slice(0, 4), language.levels[9], seededRandom(1))).toBeNull();
  });
});

describe('spelling', () => {
  it.each([
    ['a first letter', 'cod, carp, catfish, owl'],
    ['a last character', '鲤鱼, 鲨鱼, 金鱼, 麻雀'],
    ['a character in any place', '牛奶, 奶茶, 酸奶, 白菜'],
    ['a suffix', 'dentista, taxista, pianista, abuela'],
    ['katakana among kanji', '鉄, 銅, 亜鉛, ルビー'],
    ['katakana among mixed scripts', '鼻, あご, まぶた, 唇, バナナ'],
    ['a capital', 'rot, blau, gelb, Eiche'],
    ['a space', 'poire, citron, kiwi, pomme de terre'],
    ['a word that is not the outsider', '野球, テニス, 柔道, 将棋'],
  ])('refuses an item for %s', (_, list) => {
    const { words, outsider } = item(list);
    expect(spellingSinglesOut(words, outsider)).toBe(true);
  });

  it.each(['cod, trout, herring, owl', '野球, テニス, 柔道, チェス'])('accepts %s', (list) => {
    const { words, outsider } = item(list);
    expect(spellingSinglesOut(words, outsider)).toBe(false);
  });
});

describe('texts', () => {
  it('names both groups', () => {
    expect(language.explain(item('cod, trout, herring, owl', 'Fish', 'Birds'), 'cod', t)).toEqual({
      given: 'cod',
      right: 'owl',
      why: ['The word “owl” belongs to the group “Birds”.', 'All the others belong to the group “Fish”.'],
    });
  });

  it('sums up each level differently', () => {
    const summaries = language.levels.map((level) => language.summarize(level, t));
    expect(summaries.slice(0, 2)).toEqual(['4 words · 12\u00a0s', '4 words · 2 close calls · 12\u00a0s']);
    expect(new Set(summaries).size).toBe(10);
  });
});

describe('the checker', () => {
  it.each([
    ['a second meaning', item('red, blue, green, orange')],
    ['groups overlap', item('shirt, jeans, blouse, sandal')],
    ['two outsiders', item('red, blue, oak, van')],
    ['odd first character', item('blue, black, brown, oak')],
    ['wrong key', { ...item('red, blue, green, oak'), outsider: 'red' }],
    ['a word comes twice', item('red, red, green, oak')],
    ['wrong number of near items', item('cod, trout, herring, owl', 'Fish', 'Birds')],
  ])('rejects a session: %s', (complaint, spoiled) => {
    const rest = range(20)
      .map((seed) => deal(1, seed).slice(1))
      .find((trials) => trials.every(({ words }) => words.every((word) => !spoiled.words.includes(word))));
    const context = { level: 1, language: 'en', judge: language.judge };
    expect(() => languageChecker.check([spoiled, ...rest], context)).toThrow(complaint);
  });
});
