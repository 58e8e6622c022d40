import { PICTURE_SIZE } from '@ksg/core';

export interface Size {
  width: number;
  height: number;
}

export interface Crop extends Size {
  originX: number;
  originY: number;
}

/** The middle of the frame as shares of the upright photo's sides, and how close in it is. */
export interface Framing {
  x: number;
  y: number;
  zoom: number;
}

export const CENTERED: Framing = { x: 0.5, y: 0.5, zoom: 1 };
export const JPEG_QUALITY = 0.85;
const MOST_ZOOM = 4;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

function frameSize(photo: Size, zoom: number): Size {
  const scale = Math.min(photo.width / PICTURE_SIZE.width, photo.height / PICTURE_SIZE.height);
  return {
    width: (PICTURE_SIZE.width * scale) / zoom,
    height: (PICTURE_SIZE.height * scale) / zoom,
  };
}

/** Moves the frame by shares of its own size and zooms it, keeping it inside the photo. */
export function reframe(
  photo: Size,
  framing: Framing,
  { right = 0, down = 0, scale = 1 }: { right?: number; down?: number; scale?: number },
): Framing {
  const zoom = clamp(framing.zoom * scale, 1, MOST_ZOOM);
  const frame = frameSize(photo, zoom);
  const [across, tall] = [frame.width / photo.width, frame.height / photo.height];
  return {
    x: clamp(framing.x + right * across, across / 2, 1 - across / 2),
    y: clamp(framing.y + down * tall, tall / 2, 1 - tall / 2),
    zoom,
  };
}

/** The whole pixels of the photo that are in the frame. */
export function cropOf(photo: Size, { x, y, zoom }: Framing): Crop {
  const frame = frameSize(photo, zoom);
  const width = clamp(Math.round(frame.width), 1, photo.width);
  const height = clamp(Math.round(frame.height), 1, photo.height);
  return {
    originX: clamp(Math.round(x * photo.width - width / 2), 0, photo.width - width),
    originY: clamp(Math.round(y * photo.height - height / 2), 0, photo.height - height),
    width,
    height,
  };
}

/** A crop is shrunk to the picture's size, and never enlarged. */
export const shrunkSize = ({ width, height }: Size): Size =>
  width > PICTURE_SIZE.width ? PICTURE_SIZE : { width, height };
