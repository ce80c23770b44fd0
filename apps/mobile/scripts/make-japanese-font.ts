import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';

import { getJapaneseCharacters } from './japanese-characters';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/fonts');
const SOURCE_FONTS = {
  regular: require.resolve('@expo-google-fonts/m-plus-rounded-1c/500Medium/MPLUSRounded1c_500Medium.ttf'),
  bold: require.resolve('@expo-google-fonts/m-plus-rounded-1c/800ExtraBold/MPLUSRounded1c_800ExtraBold.ttf'),
};

async function writeFontSubsets(): Promise<void> {
  const characters = getJapaneseCharacters();
  for (const [weight, sourcePath] of Object.entries(SOURCE_FONTS)) {
    const subset = await subsetFont(readFileSync(sourcePath), characters);
    writeFileSync(join(OUTPUT_DIRECTORY, `japanese-${weight}.ttf`), subset);
  }
  writeFileSync(join(OUTPUT_DIRECTORY, 'japanese-characters.txt'), characters);
}

void writeFontSubsets();
