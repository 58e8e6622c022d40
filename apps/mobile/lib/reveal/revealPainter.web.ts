import type { PaintOrder } from './revealWorker.web';

type Order = Omit<PaintOrder, 'wasmUrl'>;

/** The first screen has the network and the processor to itself for this long. */
const HEAD_START_MS = 1000;

let worker: Worker | undefined;
let lastInLine: Promise<unknown> | undefined;

function askWorker(order: Order): Promise<ImageBitmap | null> {
  const painter = (worker ??= new Worker(new URL('./revealWorker.web', window.location.href)));
  return new Promise((resolve) => {
    painter.onmessage = ({ data }: MessageEvent<ImageBitmap | null>) => resolve(data);
    painter.onerror = () => {
      painter.terminate();
      worker = undefined;
      resolve(null);
    };
    painter.postMessage({ ...order, wasmUrl: `${process.env.EXPO_BASE_URL}/canvaskit.wasm` });
  });
}

/**
 * Has Skia paint one still of the reveal in a worker, so that neither its start nor its drawing
 * delays a tap. Null if the order was dropped, or if Skia cannot be loaded.
 */
export function paintInWorker(order: Order, dropped: AbortSignal): Promise<ImageBitmap | null> {
  lastInLine ??= new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  const painted = lastInLine.then(() => (dropped.aborted ? null : askWorker(order)));
  lastInLine = painted;
  return painted;
}
