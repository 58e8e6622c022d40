import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';

export interface Pixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** A camera still as RGBA, scaled to `width`. The still's file is deleted. */
export async function stillPixels(uri: string, width: number): Promise<Pixels | null> {
  const encoded = await Skia.Data.fromURI(uri).finally(() => new File(uri).delete());
  const image = Skia.Image.MakeImageFromEncoded(encoded);
  if (!image) return null;
  const height = Math.round((image.height() * width) / image.width());
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface?.getCanvas();
  canvas?.scale(width / image.width(), width / image.width());
  canvas?.drawImage(image, 0, 0);
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = canvas?.readPixels(0, 0, format);
  const pixels = bytes ? { data: new Uint8ClampedArray(bytes), width, height } : null;
  for (const held of [surface, image, encoded]) held?.dispose();
  return pixels;
}
