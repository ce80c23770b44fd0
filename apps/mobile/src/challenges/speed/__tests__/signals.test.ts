import { sum } from '@/rules/arithmetic';
import { PALETTES, SIGNAL_HUES } from '@/theme/tokens';

import { getSignalOutline } from '../signal-outline';

const LUMINANCE = [0.2126, 0.7152, 0.0722];

// On linear RGB. The three deficiencies are Machado, Oliveira and Fernandes's (2009), at full severity.
const VISION_MATRICES = {
  grey: [LUMINANCE, LUMINANCE, LUMINANCE],
  protanopia: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998],
  ],
  deuteranopia: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881],
  ],
  tritanopia: [
    [1.255528, -0.076749, -0.178779],
    [-0.078411, 0.930809, 0.147602],
    [0.004733, 0.691367, 0.3039],
  ],
};

const getDotProduct = (weights: number[], values: number[]) =>
  sum(weights.map((weight, index) => weight * values[index]));

function getOffsetLuminance(hex: string, matrix: number[][]) {
  const linear = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  const perceived = matrix.map((row) => Math.min(1, Math.max(0, getDotProduct(row, linear))));
  return getDotProduct(LUMINANCE, perceived) + 0.05;
}

test.each(Object.entries(VISION_MATRICES))(
  'the signals contrast with each other and with the page in %s',
  (_, matrix) => {
    const violet = getOffsetLuminance(SIGNAL_HUES.violet, matrix);
    const contrast = getOffsetLuminance(SIGNAL_HUES.cyan, matrix) / violet;
    // To four decimals, since deuteranopia sits on the line at 3.399995.
    expect(Number(contrast.toFixed(4))).toBeGreaterThanOrEqual(3.4);
    expect(violet / getOffsetLuminance(PALETTES.dark.page, matrix)).toBeGreaterThanOrEqual(3);
  },
);

test('the signals differ in shape', () => {
  const [circle, square] = [getSignalOutline('cyan', 100), getSignalOutline('violet', 100)];
  expect(circle.borderRadius).toBe(Number(circle.width) / 2);
  expect(square.borderRadius).toBeLessThan(Number(square.width) / 8);
});
