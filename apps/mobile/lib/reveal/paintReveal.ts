import type { SkCanvas, SkImage, Skia } from '@shopify/react-native-skia';
import { reveal, revealColors } from '@/constants/reveal';

// Skia's enums by value: importing them would start Skia, which the web does only in a worker.
const CLAMP = 0;
const LINEAR = 1;
const NO_MIPMAP = 0;

export interface RevealFrame {
  width: number;
  height: number;
  /** The share of the height that is clear, from the bottom up. */
  clear: number;
}

/** The one drawing of the reveal, on phones and on the web. */
export function paintReveal(
  skia: typeof Skia,
  canvas: SkCanvas,
  image: SkImage,
  { width, height, clear }: RevealFrame,
): void {
  'worklet';
  const scale = Math.max(width / image.width(), height / image.height());
  const [left, top] = [(width - image.width() * scale) / 2, (height - image.height() * scale) / 2];
  const centered = skia.Matrix([scale, 0, left, 0, scale, top, 0, 0, 1]);
  // As a shader the picture goes on past its edges, so the blur does not darken them.
  const picture = image.makeShaderOptions(CLAMP, CLAMP, LINEAR, NO_MIPMAP, centered);
  const blur = skia.ImageFilter.MakeBlur(width * reveal.blur, width * reveal.blur, CLAMP, null);
  const [sharp, blurred] = [skia.Paint(), skia.Paint()];
  sharp.setShader(picture);
  blurred.setShader(picture);
  blurred.setImageFilter(blur);

  if (clear < 1) {
    canvas.drawPaint(blurred);
    canvas.drawColor(skia.Color(revealColors.veil));
  }
  const waterline = Math.round(height * (1 - clear));
  if (clear > 0) canvas.drawRect(skia.XYWHRect(0, waterline, width, height), sharp);
  for (const used of [sharp, blurred, blur, picture]) used.dispose();
}
