export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_MEGAPIXELS = 50;

/** Every goal picture is framed and shown at 4:3. This many pixels fill a phone's width sharply. */
export const PICTURE_SIZE = { width: 1280, height: 960 };

export const PHOTO_SIZES = ['full', 'card'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
