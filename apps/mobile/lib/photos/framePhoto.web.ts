import { revealColors } from '@/constants/reveal';
import { cropOf, JPEG_QUALITY, shrunkSize, type Framing, type Size } from './framing';
import type { Jpeg } from './photoFiles';

export async function framePhoto(
  uri: string,
  framing: Framing,
): Promise<{ jpeg: Jpeg; size: Size }> {
  // The browser decodes off the main thread, and turns the photo upright.
  const whole = await createImageBitmap(await (await fetch(uri)).blob());
  const size = { width: whole.width, height: whole.height };
  const crop = cropOf(size, framing);
  const { width, height } = shrunkSize(crop);

  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.fillStyle = revealColors.paper;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(whole, crop.originX, crop.originY, crop.width, crop.height, 0, 0, width, height);
  whole.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { jpeg: new Uint8Array(await blob.arrayBuffer()), size };
}

export const discardPicked = (uri: string): void => URL.revokeObjectURL(uri);
