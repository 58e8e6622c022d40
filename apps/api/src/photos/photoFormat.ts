import { invalid } from '../errors';

const ACCEPTED = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

const OTHER_FORMATS: [RegExp, string][] = [
  [/^$/, 'is empty'],
  [/^.{4}ftyp(hei|hev|mif1)/s, 'is a HEIC picture'],
  [/^.{4}ftypavi/s, 'is an AVIF picture'],
  [/^.{4}ftyp/s, 'is a video'],
  [/^GIF8/, 'is a GIF'],
  [/^%PDF/, 'is a PDF'],
  [/^(II\*|MM.\*)/s, 'is a TIFF picture'],
  [/<svg/, 'is an SVG drawing'],
];

/** Goes by the file's first bytes, since a name or a content type can be wrong. */
export function requirePhotoFormat(bytes: Buffer): void {
  const start = bytes.toString('latin1', 0, 256);
  if (ACCEPTED.test(start)) return;
  const cause = OTHER_FORMATS.find(([mark]) => mark.test(start))?.[1] ?? 'is not a photo';
  throw invalid('photo', `That file ${cause}. Use a JPEG, PNG or WebP.`, 'not_a_photo');
}
