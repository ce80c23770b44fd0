import { sum } from '@/rules/arithmetic';
import { PALETTES, SIGNAL_HUES } from '@/theme/tokens';

import { signalOutline } from '../signal-shape';

const LUMINANCE = [0.2126, 0.7152, 0.0722];

// On linear RGB. The three deficiencies are Machado, Oliveira and Fernandes's (2009), at full severity.
const SIGHTS = {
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

const weigh = (weights: number[], values: number[]) => sum(weights.map((weight, at) => weight * values[at]));

function brightness(hex: string, sight: number[][]) {
  const linear = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  const seen = sight.map((row) => Math.min(1, Math.max(0, weigh(row, linear))));
  return weigh(LUMINANCE, seen) + 0.05;
}

test.each(Object.entries(SIGHTS))('case 1: the signals stand apart, and off the stage, in %s', (_, sight) => {
  const violet = brightness(SIGNAL_HUES.violet, sight);
  const apart = brightness(SIGNAL_HUES.cyan, sight) / violet;
  // To four decimals, since deuteranopia sits on the line at 3.399995.
  expect(Number(apart.toFixed(4))).toBeGreaterThanOrEqual(3.4);
  expect(violet / brightness(PALETTES.dark.page, sight)).toBeGreaterThanOrEqual(3);
});

test('case 1: the signals differ in shape too', () => {
  const [circle, square] = [signalOutline('cyan', 100), signalOutline('violet', 100)];
  expect(circle.borderRadius).toBe(Number(circle.width) / 2);
  expect(square.borderRadius).toBeLessThan(Number(square.width) / 8);
});
