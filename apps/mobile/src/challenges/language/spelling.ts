import { sum } from '@/rules/arithmetic';

/** The 214 Kangxi radicals. Unicode sorts ideographs by radical, so each of these starts its own range. */
const RADICALS = [
  ...('一丨丶丿乙亅二亠人儿入八冂冖冫几凵刀力勹匕匚匸十卜卩厂厶又口囗土士夂夊夕大女子宀寸小尢尸屮山巛工己巾干幺广廴' +
    '廾弋弓彐彡彳心戈戶手支攴文斗斤方无日曰月木欠止歹殳毋比毛氏气水火爪父爻爿片牙牛犬玄玉瓜瓦甘生用田疋疒癶白皮皿' +
    '目矛矢石示禸禾穴立竹米糸缶网羊羽老而耒耳聿肉臣自至臼舌舛舟艮色艸虍虫血行衣襾見角言谷豆豕豸貝赤走足身車辛辰辵' +
    '邑酉釆里金長門阜隶隹雨靑非面革韋韭音頁風飛食首香馬骨高髟鬥鬯鬲鬼魚鳥鹵鹿麥麻黃黍黑黹黽鼎鼓鼠鼻齊齒龍龜龠'),
];

const IDEOGRAPHS = /[\u3005\u4e00-\u9fff]/g;

/** The scripts that can be mixed in one language. A space or a hyphen stands out as another script does. */
const SCRIPTS = Object.entries({
  ideographs: IDEOGRAPHS,
  hiragana: /[\u3041-\u309f]/,
  katakana: /[\u30a1-\u30fa]/,
  separator: /[ ’-]/,
});

function listScripts(word: string): string[] {
  return SCRIPTS.filter(([, pattern]) => word.search(pattern) >= 0).map(([script]) => script);
}

/** Returns what can be seen of `word` without knowing its meaning. */
function listFeatures(word: string): string[] {
  const lowerCase = word.toLowerCase();
  const scripts = listScripts(word);
  const ideographs: string[] = word.match(IDEOGRAPHS) ?? [];
  const features = [
    ...[1, 2].map((length) => `prefix ${lowerCase.slice(0, length)}`),
    ...[1, 2, 3, 4].map((length) => `suffix ${lowerCase.slice(-length)}`),
    ...ideographs,
    ...ideographs.map((ideograph) => `radical ${RADICALS.findLast((radical) => radical <= ideograph)}`),
    ...scripts,
    `scripts ${scripts.filter((script) => script !== 'separator')}`,
    lowerCase === word ? 'lower case' : 'capitalized',
  ];
  return [...new Set(features)];
}

const featureCache = new Map<string, string[]>();

function getCachedFeatures(word: string): string[] {
  const features = featureCache.get(word) ?? listFeatures(word);
  featureCache.set(word, features);
  return features;
}

/** For each feature of each word, returns how many of `words` have it. */
function countFeatureHolders(words: string[]): number[][] {
  const featuresByWord = words.map(getCachedFeatures);
  const counts = new Map<string, number>();
  for (const features of featuresByWord) {
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return featuresByWord.map((features) => features.map((feature) => counts.get(feature) ?? 0));
}

/** Returns whether spelling singles out a word: the outsider is given away, and any other is a second answer. */
export function hasSpellingClue(words: string[], outsider: string): boolean {
  const memberScripts = words.filter((word) => word !== outsider).flatMap(listScripts);
  return (
    listScripts(outsider).some((script) => !memberScripts.includes(script)) ||
    countFeatureHolders(words).some((counts) => counts.includes(words.length - 1))
  );
}

/** Returns the ids of the blind strategies that pick `outsider`, such as "length descending 0" for the longest. */
export function listBlindHits(words: string[], outsider: string): string[] {
  const outsiderIndex = words.indexOf(outsider);
  const sortKeys = {
    position: words.map((_, index) => index),
    length: words.map((word) => word.length),
    alphabet: words.map((word) => words.filter((other) => other < word).length),
    letters: words.map(
      (word) =>
        sum([...word].map((letter) => words.filter((other) => other.includes(letter)).length)) / word.length,
    ),
    similarity: countFeatureHolders(words).map((counts) => sum(counts) - counts.length),
  };
  return Object.entries(sortKeys).flatMap(([name, values]) => {
    const outsiderValue = values[outsiderIndex];
    const tieCount = values.slice(0, outsiderIndex).filter((value) => value === outsiderValue).length;
    return [
      `${name} descending ${tieCount + values.filter((value) => value > outsiderValue).length}`,
      `${name} ascending ${tieCount + values.filter((value) => value < outsiderValue).length}`,
    ];
  });
}
