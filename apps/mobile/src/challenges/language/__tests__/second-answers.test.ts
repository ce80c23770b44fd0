import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { checkMeaning } from '../../../../test/checkers/language';
import '../../../../test/all-language-packs';
import { getVocabulary, listArguableAnswers } from '../../../../test/vocabulary';
import { hasSecondAnswer } from '../generator';
import { listTopics } from '../lexicon';

const vocabulary = getVocabulary('en');
const topics = listTopics('en');
const allWords = topics.flatMap(({ members, lures }) => [...members, ...lures]);

const findWord = (text) => allWords.find((word) => word.text === text);

/** The last word of `list` is the outsider. */
function createTrial(list, outsiderSentence, sharedSentence) {
  const words = list.split(', ');
  return { words, outsider: words.at(-1), outsiderSentence, sharedSentence };
}

describe('the generator', () => {
  test.each([
    ['male', 'nephew, sister, mother, niece', 'countess'],
    ['female', 'king, emperor, sultan, queen', 'president'],
    ['one that flies', 'ant, termite, flea, louse, butterfly', 'tick'],
    ['one that lives in water', 'rat, squirrel, marmot, beaver', 'shrew'],
    ['one without legs', 'gecko, iguana, chameleon, python', 'salamander'],
    ['domestic one', 'deer, bison, moose, goat', 'boar'],
    ['one that may not be eaten', 'tuna, cod, herring, shark', 'carp'],
    ['one that carries no passengers', 'car, bus, taxi, tractor', 'ferry'],
  ])('rejects an item in which a member is the only %s', (_, members, outsider) => {
    expect(hasSecondAnswer(members.split(', ').map(findWord), findWord(outsider))).toBe(true);
  });

  test.each([
    ['nephew, brother, sister, niece', 'countess'],
    ['copper, zinc, tin, gold, silver', 'bronze'],
    ['oak, birch, maple, elm, beech', 'spruce'],
  ])('accepts %s with %s', (members, outsider) => {
    expect(hasSecondAnswer(members.split(', ').map(findWord), findWord(outsider))).toBe(false);
  });

  test.each([
    ['snow', 'bodyOfWater'],
    ['yacht', 'sport'],
    ['canoe', 'sport'],
    ['cherry', 'tree'],
  ])('knows that %s may be in the class %s', (text, classId) => {
    expect(findWord(text).possibleClasses).toContain(classId);
  });

  test('gives a word the classes of its homographs as possible classes', () => {
    const voice = allWords.find(({ text, groupId }) => text === 'bass' && groupId === 'voice');
    expect(voice.possibleClasses).toContain('animal');
  });

  test('agrees with the checker on random items of every topic', () => {
    const random = seededRandom(1);
    const findSense = ({ text, groupId }) =>
      vocabulary.sensesByText.get(text).find((sense) => sense.groupId === groupId);
    const items = topics.flatMap(({ members, lures }) =>
      range(10).map(() => [random.pick(lures), ...random.sample(members, 4)]),
    );
    const disputed = items.filter(([outsider, ...members]) => {
      const answers = listArguableAnswers([outsider, ...members].map(findSense), vocabulary);
      return hasSecondAnswer(members, outsider) !== answers.some(({ text }) => text !== outsider.text);
    });
    expect(disputed.map((words) => words.map(({ text }) => text))).toEqual([]);
  });
});

describe('the checker', () => {
  test('rejects an item in which the only male is a member', () => {
    const trial = createTrial(
      'nephew, sister, mother, niece, countess',
      '“Countess” is a noble title.',
      'The others are blood relatives.',
    );
    expect(() => checkMeaning(trial, vocabulary)).toThrow('class "male" singles out "nephew"');
  });

  test.each([
    ['sea, river, reservoir, lagoon, ocean, snow', 'The others are bodies of water.'],
    ['table tennis, baseball, badminton, yacht', 'The others are sports.'],
    ['tennis, ice hockey, rugby, canoe', 'The others are sports.'],
  ])('rejects %s, where the outsider may belong', (list, sharedSentence) => {
    const trial = createTrial(list, '', sharedSentence);
    expect(() => checkMeaning(trial, vocabulary)).toThrow(`"${trial.outsider}" may be in`);
  });

  test('rejects an item with two outsiders', () => {
    const trial = createTrial(
      'zinc, tin, steel, pewter',
      'Pewter is an alloy.',
      'The others are pure metals.',
    );
    expect(() => checkMeaning(trial, vocabulary)).toThrow('false for "steel"');
  });

  test('rejects a false sentence about the outsider', () => {
    const trial = createTrial(
      'zinc, tin, lead, pewter',
      'Pewter is a conifer.',
      'The others are pure metals.',
    );
    expect(() => checkMeaning(trial, vocabulary)).toThrow('false for "pewter"');
  });
});
