import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { revealColors } from '@/constants/reveal';
import { cropOf, JPEG_QUALITY, shrunkSize, type Framing, type Size } from './framing';
import type { Jpeg } from './photoFiles';

/** Android would turn the transparent parts of a JPEG black. */
function jpegOnPaper(png: Uint8Array): Jpeg {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!surface) throw new Error('The picture could not be drawn');
  const canvas = surface.getCanvas();
  canvas.drawColor(Skia.Color(revealColors.paper));
  canvas.drawImage(image, 0, 0);
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY * 100) as Jpeg;
}

/** The framed part of a picked photo as a small upright JPEG, and the whole photo's upright size. */
export async function framePhoto(
  uri: string,
  framing: Framing,
): Promise<{ jpeg: Jpeg; size: Size }> {
  const reading = ImageManipulator.manipulate(uri);
  const whole = await reading.renderAsync();
  const size = { width: whole.width, height: whole.height };
  const crop = cropOf(size, framing);
  const framed = await reading.crop(crop).resize(shrunkSize(crop)).renderAsync();

  const opaque = /\.(jpe?g|hei[cf])$/i.test(uri);
  const format = opaque ? SaveFormat.JPEG : SaveFormat.PNG;
  const file = new File((await framed.saveAsync({ format, compress: JPEG_QUALITY })).uri);
  // A decoded photo can hold 200 MB, too much to leave to the garbage collector.
  for (const used of [reading, whole, framed]) used.release();
  const bytes = await file.bytes();
  file.delete();
  return { jpeg: opaque ? bytes : jpegOnPaper(bytes), size };
}

/** The picker's copy still has its location, so it does not stay on the device. */
export function discardPicked(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
