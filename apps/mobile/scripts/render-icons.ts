// Renders the app's icons into assets/icons. Run it after changing the mark or the palette.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { palettes } from '@scooter/core';
import sharp from 'sharp';
import { BOLT } from '../src/components/account/bolt';

const FOLDER = join(__dirname, '../assets/icons');
const { panel, onPanel, glow } = palettes.light;

const SEGMENTS = 9;
const LIT_SEGMENTS = 7;

function bolt(scale: number, color: string): string {
  const centre = BOLT.size / 2;
  return `<path d="${BOLT.path}" fill="${color}" transform="scale(${scale}) translate(${-centre} ${-centre})"/>`;
}

/** The bolt inside a 240° gauge. At a scale of 1 it nearly fills the picture. */
function dial(scale: number): string {
  const segments = Array.from({ length: SEGMENTS }, (_, index) => {
    const degrees = ((index + 0.5) * 240) / SEGMENTS - 120;
    const opacity = index < LIT_SEGMENTS ? 1 : 0.3;
    return `<path d="M-8.6 -46H8.6L6.7 -37H-6.7Z" fill="${glow}" opacity="${opacity}" transform="rotate(${degrees})"/>`;
  });
  return `<g transform="scale(${scale}) translate(0 4)">${segments.join('')}<g transform="translate(0 6)">${bolt(0.62, onPanel)}</g></g>`;
}

const square = `<rect x="-50" y="-50" width="100" height="100" fill="${panel}"/>`;
const plate = `<path d="M-30 -50H50V30L30 50H-50V-30Z" fill="${panel}"/>`;

const ICONS = [
  { name: 'icon', pixels: 1024, art: square + dial(0.82) },
  // Android masks an adaptive icon, and a splash icon, to a circle of about two thirds.
  { name: 'adaptive', pixels: 1024, art: dial(0.54) },
  { name: 'splash', pixels: 1024, art: dial(0.8) },
  { name: 'notification', pixels: 96, art: bolt(0.84, onPanel) },
  { name: 'favicon', pixels: 96, art: plate + bolt(0.72, glow) },
];

async function renderIcons(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  for (const { name, pixels, art } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">${art}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ palette: true })
      .toFile(join(FOLDER, `${name}.png`));
  }
}

void renderIcons();
