import { MAX_PHOTO_MEGAPIXELS, PICTURE_SIZE } from '@ksg/core';
import type sharpLibrary from 'sharp';
import type { Sharp } from 'sharp';

import { ApiError, invalid } from '../errors';
import { requirePhotoFormat } from './photoFormat';
import { turns } from './turns';

export interface EncodedPhoto {
  full_jpeg: Buffer;
  card_jpeg: Buffer;
}

const CARD_SIZE = { width: 800, height: 600 };
const MOST_STORED_PIXELS = 2_400_000;
// The widest texture that every phone can draw.
const LONGEST_SIDE = 4096;
const MOST_BYTES = { full: 290_000, card: 100_000 };
const QUALITIES = [80, 68, 52, 36, 20, 8];

// One at a time, so that memory holds one decoded picture however many arrive.
const takeDecodingTurn = turns(1);
let loadedSharp: Promise<typeof sharpLibrary> | undefined;

/** Loaded with the first photo, which keeps the API's start quick and its idle memory small. */
async function loadSharp(): Promise<typeof sharpLibrary> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
  });
  return sharp;
}

function refuseDamaged(): never {
  throw invalid('photo', 'That photo is damaged or cut short. Try another one.', 'damaged_photo');
}

/** Keeps the whole picture, just large enough for its middle to fill the 4:3 frame. */
function storedSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(
    1,
    Math.max(PICTURE_SIZE.width / width, PICTURE_SIZE.height / height),
    Math.sqrt(MOST_STORED_PIXELS / (width * height)),
    LONGEST_SIDE / Math.max(width, height),
  );
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

async function jpegWithin(picture: Sharp, mostBytes: number): Promise<Buffer> {
  let jpeg: Buffer = Buffer.alloc(0);
  for (const quality of QUALITIES) {
    jpeg = await picture.jpeg({ quality }).toBuffer();
    if (jpeg.length <= mostBytes) break;
  }
  return jpeg;
}

/** Upright JPEGs made from the pixels alone, so no location or other metadata survives. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  requirePhotoFormat(upload);
  const sharp = await (loadedSharp ??= loadSharp());
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  const { width, height } = header.autoOrient;
  const limitInputPixels = MAX_PHOTO_MEGAPIXELS * 1e6;
  if (width * height > limitInputPixels) {
    const message = `That photo has over ${MAX_PHOTO_MEGAPIXELS} megapixels. Use a smaller one.`;
    throw new ApiError(413, 'too_large', message, 'photo');
  }

  const stepOut = await takeDecodingTurn();
  try {
    const { data, info } = await sharp(upload, { limitInputPixels, failOn: 'error' })
      .autoOrient()
      .resize({ ...storedSize(width, height), fit: 'fill' })
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch(refuseDamaged);
    const raw = { width: info.width, height: info.height, channels: info.channels };
    const [full_jpeg, card_jpeg] = await Promise.all([
      jpegWithin(sharp(data, { raw }), MOST_BYTES.full),
      jpegWithin(sharp(data, { raw }).resize(CARD_SIZE), MOST_BYTES.card),
    ]);
    return { full_jpeg, card_jpeg };
  } finally {
    stepOut();
  }
}
