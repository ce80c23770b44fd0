import type { CategoryId } from '@/rules/categories';

export type Scheme = 'light' | 'dark';

export type ColorName =
  | 'page'
  | 'card'
  | 'line'
  | 'ink'
  | 'muted'
  | 'brand'
  | 'onBrand'
  | 'tint'
  | 'good'
  | 'warn'
  | 'bad'
  | CategoryId;

export type Palette = Record<ColorName, string>;

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    page: '#F4F5FB',
    card: '#FFFFFF',
    line: '#DFE2EE',
    ink: '#141829',
    muted: '#565D75',
    brand: '#4045D6',
    onBrand: '#FFFFFF',
    tint: '#E7E8FD',
    good: '#0F7A4A',
    warn: '#8F5A00',
    bad: '#C22F47',
    memory: '#4045D6',
    logic: '#0B7468',
    attention: '#B3480B',
    speed: '#086F93',
    numeric: '#35731A',
    language: '#BA2765',
    patterns: '#875F00',
    flexibility: '#8A35C2',
  },
  dark: {
    page: '#0B0F1A',
    card: '#171C2D',
    line: '#2A3149',
    ink: '#F2F4FC',
    muted: '#A3AAC2',
    brand: '#A2A7FF',
    onBrand: '#11143A',
    tint: '#262B57',
    good: '#4FD79B',
    warn: '#F5BC52',
    bad: '#FF8494',
    memory: '#A2A7FF',
    logic: '#4FD8C4',
    attention: '#FFA66B',
    speed: '#67D8FF',
    numeric: '#97DB6E',
    language: '#FF8FBC',
    patterns: '#F2C94C',
    flexibility: '#D5A1FF',
  },
};

/** Speed's signals, on the dark page in both themes: 3.4:1 apart in grey and with any colour-blindness. */
export const SIGNAL_HUES = { cyan: '#67F3FF', violet: '#8547F0' } as const;

/** A see-through colour. At the default strength, text in the full colour stays readable on it. */
export function wash(color: string, strength = 0.12): string {
  return (
    color +
    Math.round(strength * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 12, lg: 20, pill: 999 } as const;

export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 480;

export type FontWeight = 'regular' | 'bold';

/** `maxScale` caps the player's text size: large type needs less growth to stay readable. */
export const TYPE_SCALE = {
  hero: { size: 52, line: 64, weight: 'bold', maxScale: 1.1 },
  title: { size: 28, line: 36, weight: 'bold', maxScale: 1.3 },
  heading: { size: 21, line: 28, weight: 'bold', maxScale: 1.6 },
  label: { size: 16, line: 22, weight: 'bold', maxScale: 2 },
  body: { size: 16, line: 23, weight: 'regular', maxScale: 2 },
  caption: { size: 14, line: 19, weight: 'regular', maxScale: 2 },
  micro: { size: 12, line: 16, weight: 'regular', maxScale: 2 },
} as const satisfies Record<string, { size: number; line: number; weight: FontWeight; maxScale: number }>;

export type TypeVariant = keyof typeof TYPE_SCALE;
