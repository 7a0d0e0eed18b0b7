// Renders the phones' marker images from the pin drawings. Run it after changing one.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { pinSvg } from '../src/components/map/pinArt';
import { everyPinLook, pinName } from '../src/components/map/pinSteps';

const SCALE = 3;
const SVG_DPI = 72;
const folder = path.join(__dirname, '../assets/pins');
const fontfile = require.resolve('@expo-google-fonts/saira/600SemiBold/Saira_600SemiBold.ttf');

async function renderPins(): Promise<void> {
  // Drawing any text from a font file makes that font known to the SVG renderer too.
  await sharp({ text: { text: 'km', fontfile } }).toBuffer();
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });

  const looks = everyPinLook();
  for (const look of looks) {
    await sharp(Buffer.from(pinSvg(look)), { density: SVG_DPI * SCALE })
      .png({ palette: true, colours: 48 })
      .toFile(path.join(folder, `${pinName(look)}@${SCALE}x.png`));
  }

  const entries = looks.map(pinName).map((name) => `  ${name}: require('./${name}.png'),\n`);
  await writeFile(
    path.join(folder, 'index.ts'),
    `// Written by scripts/render-pins.ts.\n/* eslint-disable @typescript-eslint/no-require-imports */\nexport const pinImages: Record<string, number> = {\n${entries.join('')}};\n`,
  );
}

void renderPins();
