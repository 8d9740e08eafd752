import path from 'node:path';

import sharp from 'sharp';

import { FIXED_COLORS } from '../src/theme/palettes';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const TRANSPARENT = '#00000000';

const ICONS = [
  { fileName: 'icon.png', size: 1024, markSize: 680, background: FIXED_COLORS.brand },
  // Android masks an adaptive icon down to the central 61% of its side.
  { fileName: 'adaptive-icon.png', size: 1024, markSize: 480, background: TRANSPARENT },
  { fileName: 'splash-icon.png', size: 512, markSize: 480, background: TRANSPARENT },
  { fileName: 'notification-icon.png', size: 96, markSize: 88, background: TRANSPARENT },
  { fileName: 'logo.png', size: 132, markSize: 92, background: FIXED_COLORS.brand },
];

async function main(): Promise<void> {
  for (const { fileName, size, markSize, background } of ICONS) {
    const mark = await sharp(path.join(ASSETS_DIRECTORY, 'logo-mark.svg'))
      .resize(markSize)
      .toBuffer();
    await sharp({ create: { width: size, height: size, channels: 4, background } })
      .composite([{ input: mark }])
      .toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
}

void main();
