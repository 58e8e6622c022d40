// Draws the icons and the splash from jar.svg: node apps/mobile/assets/brand/render.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PAGE = '#0A0A0A';
const CLEAR = '#00000000';

// `share` is how much of the picture the drawing takes. Android crops a third of its icon.
const PICTURES = [
  { file: 'icon.png', side: 1024, share: 1, background: PAGE },
  { file: 'adaptive-icon.png', side: 1024, share: 0.6875, background: CLEAR },
  { file: 'splash.png', side: 768, share: 0.875, background: CLEAR },
  { file: 'favicon.png', side: 96, share: 1, background: PAGE },
];

const beside = (file) => fileURLToPath(new URL(file, import.meta.url));

for (const { file, side, share, background } of PICTURES) {
  const margin = (side * (1 - share)) / 2;
  await sharp(beside('jar.svg'))
    .resize(side * share)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
    .flatten(background === PAGE && { background })
    .png({ compressionLevel: 9 })
    .toFile(beside(file));
}
