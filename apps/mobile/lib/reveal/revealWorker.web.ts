import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import type { Skia } from '@shopify/react-native-skia';
import { paintReveal, type RevealFrame } from './paintReveal';

export interface PaintOrder extends RevealFrame {
  uri: string;
  wasmUrl: string;
}

let loadedSkia: Promise<typeof Skia> | undefined;

async function loadSkia(wasmUrl: string): Promise<typeof Skia> {
  // Fetched here, so that being offline is a plain failure and not CanvasKit's abort.
  const wasm = URL.createObjectURL(await (await fetch(wasmUrl)).blob());
  await LoadSkiaWeb({ locateFile: () => wasm });
  URL.revokeObjectURL(wasm);
  return JsiSkApi(CanvasKit) as unknown as typeof Skia;
}

/** Draws on the CPU, since a page may hold only 16 WebGL canvases. */
async function paint({ uri, wasmUrl, ...frame }: PaintOrder): Promise<ImageBitmap | null> {
  const skia = await (loadedSkia ??= loadSkia(wasmUrl));
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  const surface = image && skia.Surface.Make(frame.width, frame.height);
  if (!surface) return null;

  paintReveal(skia, surface.getCanvas(), image, frame);
  const drawing = surface.makeImageSnapshot();
  const pixels = new Uint8ClampedArray(drawing.readPixels() as Uint8Array);
  for (const used of [drawing, surface, image]) used.dispose();
  return createImageBitmap(new ImageData(pixels, frame.width));
}

self.onmessage = async ({ data }: MessageEvent<PaintOrder>) => {
  const bitmap = await paint(data).catch(() => null);
  self.postMessage(bitmap, { transfer: bitmap ? [bitmap] : [] });
};
