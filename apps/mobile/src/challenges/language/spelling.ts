import { sum } from '@/rules/arithmetic';

const IDEOGRAPHS = /[\u3005\u4e00-\u9fff]/g;

/** What can be mixed within one language. A space or a hyphen catches the eye as another script does. */
const SCRIPTS = Object.entries({
  ideographs: IDEOGRAPHS,
  hiragana: /[\u3041-\u309f]/,
  katakana: /[\u30a1-\u30fa]/,
  gaps: /[ ’-]/,
});

function scriptsOf(word: string): string[] {
  return SCRIPTS.filter(([, pattern]) => word.search(pattern) >= 0).map(([script]) => script);
}

/** What can be seen of a word without knowing what it means. */
function traitsOf(word: string): string[] {
  const lower = word.toLowerCase();
  const scripts = scriptsOf(word);
  const traits = [
    ...[1, 2].map((length) => `starts ${lower.slice(0, length)}`),
    ...[1, 2, 3, 4].map((length) => `ends ${lower.slice(-length)}`),
    ...(word.match(IDEOGRAPHS) ?? []),
    ...scripts,
    `written in ${scripts.filter((script) => script !== 'gaps')}`,
    lower === word ? 'small' : 'capital',
  ];
  return [...new Set(traits)];
}

/** For each trait of each word, how many of the words have it. */
function holderCounts(words: string[]): number[][] {
  const traits = words.map(traitsOf);
  const holders: Record<string, number> = {};
  for (const trait of traits.flat()) holders[trait] = (holders[trait] ?? 0) + 1;
  return traits.map((own) => own.map((trait) => holders[trait]));
}

/**
 * Whether spelling sets one word apart. Any word counts: the outsider would be given away, and another would
 * be a second odd one out.
 */
export function spellingSinglesOut(words: string[], outsider: string): boolean {
  const usual = words.filter((word) => word !== outsider).flatMap(scriptsOf);
  return (
    scriptsOf(outsider).some((script) => !usual.includes(script)) ||
    holderCounts(words).some((counts) => counts.includes(words.length - 1))
  );
}

/** Names the blind picks that would land on the outsider, such as "length 0 from the top". */
export function luckyPicks(words: string[], outsider: string): string[] {
  const place = words.indexOf(outsider);
  const orders = {
    place: words.map((_, at) => at),
    length: words.map((word) => word.length),
    alphabet: words.map((word) => words.filter((other) => other < word).length),
    letters: words.map(
      (word) =>
        sum([...word].map((letter) => words.filter((other) => other.includes(letter)).length)) / word.length,
    ),
    likeness: holderCounts(words).map((counts) => sum(counts) - counts.length),
  };
  return Object.entries(orders).flatMap(([order, values]) => {
    const own = values[place];
    const tiedBefore = values.slice(0, place).filter((value) => value === own).length;
    return [
      `${order} ${tiedBefore + values.filter((value) => value > own).length} from the top`,
      `${order} ${tiedBefore + values.filter((value) => value < own).length} from the bottom`,
    ];
  });
}
