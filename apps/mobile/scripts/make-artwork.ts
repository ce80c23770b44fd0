// Renders the covers, emblems, stars and icons to PNG. An image is one native view; the same SVG is dozens.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ICON_IMAGES } from '@/components/ui/icon-images';
import type { AchievementId } from '@/rules/achievements';
import { CATEGORY_IDS } from '@/rules/categories';
import type { RankId } from '@/rules/ranks';
import { mixColors } from '@/theme/colors';
import { GAME_COLORS, GOLD } from '@/theme/tokens';

import { chromiumPath } from './chromium';

const ASSETS_DIRECTORY = join(__dirname, '../assets');

interface Artwork {
  name: string;
  width: number;
  height: number;
  svg: string;
}

interface EmblemDesign {
  /** The name of a Lucide icon. */
  icon: string;
  colors: { light: string; dark: string };
}

const AMBER = { light: '#F7C23E', dark: '#A86A00' };
const LOCKED = { light: '#8B92AA', dark: '#5F667F' };

const RANK_DESIGNS: Record<RankId, EmblemDesign> = {
  novice: { icon: 'sprout', colors: GAME_COLORS.numeric },
  apprentice: { icon: 'feather', colors: { light: '#D98E4F', dark: '#8C4A1A' } },
  adept: { icon: 'compass', colors: GAME_COLORS.logic },
  expert: { icon: 'telescope', colors: GAME_COLORS.memory },
  master: { icon: 'trophy', colors: GAME_COLORS.flexibility },
  grandmaster: { icon: 'crown', colors: AMBER },
};

const BADGE_DESIGNS: Record<AchievementId, EmblemDesign> = {
  firstSession: { icon: 'footprints', colors: GAME_COLORS.memory },
  firstPerfect: { icon: 'target', colors: GAME_COLORS.language },
  levelFive: { icon: 'key-round', colors: GAME_COLORS.logic },
  levelTen: { icon: 'mountain-snow', colors: { light: '#38B6F0', dark: '#0B5F8C' } },
  allCategories: { icon: 'layout-grid', colors: AMBER },
  streak3: { icon: 'flame', colors: GAME_COLORS.attention },
  streak7: { icon: 'calendar-check', colors: { light: '#F2555F', dark: '#A11B2C' } },
  points1k: { icon: 'star', colors: GAME_COLORS.numeric },
  points10k: { icon: 'gem', colors: GAME_COLORS.flexibility },
  sessions50: { icon: 'repeat', colors: { light: '#4C8DF6', dark: '#1A47A3' } },
  allLevels: { icon: 'castle', colors: { light: GOLD, dark: '#2B2FA8' } },
};

function formatPolygon(radius: number): string {
  return [0, 1, 2, 3, 4, 5]
    .map((index) => (index * Math.PI) / 3)
    .map((angle) => `${radius * Math.sin(angle)},${radius * Math.cos(angle)}`)
    .join(' ');
}

function readIconSvg(icon: string): string {
  return readFileSync(require.resolve(`lucide-static/icons/${icon}.svg`), 'utf8');
}

/** `style` is CSS for the icon's shapes. */
function drawIcon(name: string, icon: string, style = ''): Artwork {
  const svg = `<svg viewBox="0 0 24 24"><style>svg svg { ${style} }</style>${readIconSvg(icon)}</svg>`;
  return { name, width: 72, height: 72, svg };
}

function drawEmblem(name: string, { icon, colors: { light, dark } }: EmblemDesign): Artwork {
  const lip = mixColors(light, '#000000', 0.4);
  const rim = mixColors(light, '#FFFFFF', 0.55);
  const svg = `<svg viewBox="-32 -31 64 64" stroke-linejoin="round" color="#fff">
    <polygon points="${formatPolygon(27.5)}" fill="${lip}" stroke="${lip}" stroke-width="5" transform="translate(0 3)"/>
    <polygon points="${formatPolygon(27.5)}" fill="${light}" stroke="${light}" stroke-width="5"/>
    <polygon points="${formatPolygon(22)}" fill="${dark}" stroke="${rim}" stroke-width="1.4"/>
    <path d="M-19 -11 0 -22 19 -11 -19 11Z" fill="#fff" opacity=".1"/>
    <g transform="translate(-12 -12)">${readIconSvg(icon)}</g>
  </svg>`;
  return { name, width: 288, height: 288, svg };
}

function drawStar(name: string, colors: { fill: string; rim: string; lip: string }): Artwork {
  const outline =
    'M0 -24 7.9 -9.9 23.8 -6.7 12.8 5.2 14.7 21.2 0 14.5 -14.7 21.2 -12.8 5.2 -23.8 -6.7 -7.9 -9.9Z';
  const svg = `<svg viewBox="-28 -28 56 56" stroke-linejoin="round" stroke-width="4.5">
    <path d="${outline}" fill="${colors.lip}" stroke="${colors.lip}" transform="translate(0 3)"/>
    <path d="${outline}" fill="${colors.fill}" stroke="${colors.rim}"/>
  </svg>`;
  return { name, width: 224, height: 224, svg };
}

function listArtwork(): Artwork[] {
  return [
    ...CATEGORY_IDS.map((id) => ({
      name: `covers/${id}`,
      width: 640,
      height: 400,
      svg: readFileSync(join(ASSETS_DIRECTORY, 'covers', `${id}.svg`), 'utf8'),
    })),
    ...Object.entries(RANK_DESIGNS).map(([id, design]) => drawEmblem(`ranks/${id}`, design)),
    ...Object.entries(BADGE_DESIGNS).flatMap(([id, design]) => [
      drawEmblem(`badges/${id}`, design),
      drawEmblem(`badges/${id}-locked`, { ...design, colors: LOCKED }),
    ]),
    drawStar('star', { fill: GOLD, rim: '#E39A00', lip: '#B87400' }),
    drawStar('star-large', { fill: GOLD, rim: '#FFE9A3', lip: '#C98600' }),
    drawStar('star-empty', { fill: 'none', rim: '#FFFFFF', lip: 'none' }),
    ...Object.keys(ICON_IMAGES).map((icon) => drawIcon(`icons/${icon}`, icon)),
    drawIcon('flame-fill', 'flame', `fill: ${GOLD}; stroke: none`),
  ];
}

async function renderArtwork(): Promise<void> {
  const fontPath = require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf');
  const css = `@font-face { font-family: Nunito; font-weight: 800; src: url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')}) }
    body > svg { position: fixed; inset: 0 }`;
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const { name, width, height, svg } of listArtwork()) {
    await page.setViewportSize({ width, height });
    await page.setContent(`<style>${css}</style>${svg}`);
    await page.screenshot({ path: join(ASSETS_DIRECTORY, 'images', `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderArtwork();
