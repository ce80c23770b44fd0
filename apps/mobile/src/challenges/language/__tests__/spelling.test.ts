import { checkSpelling } from '../../../../test/checkers/language';
import { hasSpellingClue } from '../spelling';

/** The last word of `list` is the outsider. */
const hasClue = (list) => hasSpellingClue(list.split(', '), list.split(', ').at(-1));

const SHARED_FEATURES = [
  ['a first letter', 'cod, carp, catfish, owl'],
  ['a last character', '鲤鱼, 鲨鱼, 金鱼, 麻雀'],
  ['a character in any position', '牛奶, 奶茶, 酸奶, 白菜'],
  ['the metal radical', '铜, 锌, 锡, 氧'],
  ['the water radical', '河, 湖, 大海, 山'],
  ['a suffix', 'dentista, taxista, pianista, abuela'],
  ['katakana among kanji', '鉄, 銅, 亜鉛, ルビー'],
  ['a capital', 'rot, blau, gelb, Eiche'],
  ['the script of a member', '野球, テニス, 柔道, 将棋'],
];

test.each([
  ...SHARED_FEATURES,
  ['katakana among mixed scripts', '鼻, あご, まぶた, 唇, バナナ'],
  ['a space', 'poire, citron, kiwi, pomme de terre'],
])('the generator finds a clue in %s', (_, list) => {
  expect(hasClue(list)).toBe(true);
});

test.each(SHARED_FEATURES)('the checker finds a clue in %s', (_, list) => {
  expect(() => checkSpelling(list.split(', '))).toThrow(': odd ');
});

test.each(['cod, trout, herring, owl', '野球, テニス, 柔道, チェス', '铜, 锌, 锡, 钢'])(
  'the generator finds no clue in %s',
  (list) => {
    expect(hasClue(list)).toBe(false);
  },
);
