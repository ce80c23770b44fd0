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
  | 'warnTint'
  | 'onCover'
  | 'coverControl'
  | 'coverLip'
  | 'cardLip'
  | 'brandLip'
  | 'tintLip'
  | 'badLip'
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
    warnTint: '#FCF0D6',
    onCover: '#FFFFFF',
    coverControl: '#00000030',
    coverLip: '#00000055',
    cardLip: '#D8DBEA',
    brandLip: '#272B9B',
    tintLip: '#C8CAF5',
    badLip: '#86182B',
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
    warnTint: '#302A1E',
    onCover: '#FFFFFF',
    coverControl: '#00000030',
    coverLip: '#00000055',
    cardLip: '#2A3149',
    brandLip: '#676DD9',
    tintLip: '#181C3F',
    badLip: '#C24C5E',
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

/** The colours of each game's cover, in both themes. White text has a contrast of 4.5:1 on `base` and darker. */
export const GAME_COLORS: Record<CategoryId, Record<'light' | 'base' | 'dark' | 'lip', string>> = {
  memory: { light: '#6167F2', base: '#4F55E3', dark: '#2B2FA8', lip: '#1B1D70' },
  logic: { light: '#16A794', base: '#0B7468', dark: '#07574E', lip: '#043A34' },
  attention: { light: '#F2812F', base: '#B3480B', dark: '#A83E06', lip: '#702903' },
  speed: { light: '#0E6488', base: '#0E6488', dark: '#0A1730', lip: '#040A17' },
  numeric: { light: '#62AE36', base: '#35731A', dark: '#2A5E13', lip: '#1B3E0C' },
  language: { light: '#EC5A9B', base: '#BA2765', dark: '#9A1A50', lip: '#661035' },
  patterns: { light: '#EDB52B', base: '#8F6200', dark: '#7A5000', lip: '#523600' },
  flexibility: { light: '#B165EA', base: '#8A35C2', dark: '#6A2299', lip: '#461566' },
};

/** Stars, streak days and newly earned points, in both themes. */
export const GOLD = '#FFC53D';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 12, lg: 20, pill: 999 } as const;

export const TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 68;
export const COLUMN_WIDTH = 720;

export type FontWeight = 'regular' | 'bold';

/** `maxScale` caps the player's text size: large type needs less growth to stay readable. */
export const TYPE_SCALE = {
  hero: { size: 52, line: 64, weight: 'bold', maxScale: 1.1 },
  display: { size: 40, line: 46, weight: 'bold', maxScale: 1.2 },
  title: { size: 28, line: 36, weight: 'bold', maxScale: 1.3 },
  heading: { size: 21, line: 28, weight: 'bold', maxScale: 1.6 },
  label: { size: 16, line: 22, weight: 'bold', maxScale: 2 },
  body: { size: 16, line: 23, weight: 'regular', maxScale: 2 },
  caption: { size: 14, line: 19, weight: 'regular', maxScale: 2 },
  micro: { size: 12, line: 16, weight: 'regular', maxScale: 2 },
} as const satisfies Record<string, { size: number; line: number; weight: FontWeight; maxScale: number }>;

export type TypeVariant = keyof typeof TYPE_SCALE;
