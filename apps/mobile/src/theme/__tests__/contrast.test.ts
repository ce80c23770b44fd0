import { CATEGORY_IDS } from '@/rules/categories';

import { mixColors } from '../colors';
import { GAME_COLORS, PALETTES } from '../tokens';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// axe cannot measure text on a gradient. Its lightest point is `base` under the cover's highlight.
test.each(CATEGORY_IDS)('text on the gradient of %s has a contrast of 4.5:1', (categoryId) => {
  const lightest = mixColors(GAME_COLORS[categoryId].base, '#FFFFFF', 0x10 / 255);
  const contrast = (getLuminance(PALETTES.light.onCover) + 0.05) / (getLuminance(lightest) + 0.05);
  expect(contrast).toBeGreaterThanOrEqual(4.5);
});
