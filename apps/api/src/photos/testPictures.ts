import sharp, { type Sharp } from 'sharp';

/** Red, green, blue and yellow quarters, in reading order. */
export function quarters(width: number, height: number): Sharp {
  const pixels = Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0]);
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

/** How a camera held each of the eight ways stores a picture: a turn, then whether it is mirrored. */
const STORED_AS: [number, boolean][] = [
  [0, false],
  [0, true],
  [180, false],
  [180, true],
  [90, true],
  [270, false],
  [270, true],
  [90, false],
];

/** A JPEG that shows `quarters` only to a reader that follows its EXIF orientation (1 to 8). */
export async function quartersWithOrientation(orientation: number): Promise<Buffer> {
  const [angle, mirrored] = STORED_AS[orientation - 1] ?? [];
  const upright = await quarters(400, 300).png().toBuffer();
  const turned = await sharp(upright).rotate(angle).toBuffer();
  return sharp(turned).flop(mirrored).withMetadata({ orientation }).jpeg().toBuffer();
}

const COLOR_NAMES: Record<string, string> = {
  '100': 'red',
  '010': 'green',
  '001': 'blue',
  '110': 'yellow',
  '111': 'white',
  '000': 'black',
};

/** The colour of each quarter of a picture, in reading order, ignoring any EXIF orientation. */
export async function quarterColors(picture: Buffer): Promise<(string | undefined)[]> {
  const pixels = await sharp(picture).resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [0, 3, 6, 9].map(
    (at) => COLOR_NAMES[[...pixels.subarray(at, at + 3)].map((part) => +(part > 127)).join('')],
  );
}
