// Renders each goal illustration from its SVG source: npx tsx scripts/renderIllustrations.ts
import { fileURLToPath } from 'node:url';

import { ILLUSTRATIONS } from '@ksg/core';
import sharp from 'sharp';

const FOLDER = new URL('../apps/mobile/assets/illustrations/', import.meta.url);
const WIDTH = 1200;
const HEIGHT = 900;

function pathOf(file: string): string {
  return fileURLToPath(new URL(file, FOLDER));
}

async function renderAll(): Promise<void> {
  for (const name of ILLUSTRATIONS) {
    const { size } = await sharp(pathOf(`source/${name}.svg`))
      .resize(WIDTH, HEIGHT)
      .removeAlpha()
      .webp({ quality: 80, smartSubsample: true })
      .toFile(pathOf(`${name}.webp`));
    console.log(`${name}.webp: ${Math.round(size / 1024)} KB`);
  }
}

void renderAll();
