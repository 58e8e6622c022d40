import type { Pixels } from './stillPixels';

export async function stillPixels(uri: string, width: number): Promise<Pixels | null> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const height = Math.round((image.height * width) / image.width);
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  canvas?.drawImage(image, 0, 0, width, height);
  return canvas?.getImageData(0, 0, width, height) ?? null;
}
