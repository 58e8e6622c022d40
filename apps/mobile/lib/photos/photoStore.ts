import { PHOTO_SIZES, type PhotoSize, type SignIn } from '@ksg/core';
import { callApi } from '@/lib/api/client';
import { getSession, onSignOut } from '@/lib/session/session';
import { photoFiles, type Jpeg } from './photoFiles';

const uris = new Map<string, string>();
const loading = new Map<string, Promise<string | null>>();

const fileName = (path: string, size: PhotoSize): string => `${path.split('/').pop()}-${size}`;
const keyOf = (userId: string, path: string, size: PhotoSize): string =>
  `${userId}/${fileName(path, size)}`;

/** A photo's path is the API's, or a name of this device's own until the photo is uploaded. */
export const isUploaded = (path: string): boolean => path.startsWith('/');

/** The address of a photo that is ready to draw. */
export function readyPhoto(userId: string, path: string, size: PhotoSize): string | undefined {
  return uris.get(keyOf(userId, path, size));
}

async function download(person: SignIn, path: string, size: PhotoSize): Promise<string | null> {
  const request = { url: path, params: { size }, responseType: 'arraybuffer' as const };
  const result = await callApi<ArrayBuffer>(person.token, request);
  const signedOut = !getSession().people.some(({ token }) => token === person.token);
  if (result.error || signedOut) return null;
  const jpeg = new Uint8Array(result.data);
  // A Wi-Fi sign-in page must not be kept as the photo.
  if (jpeg[0] !== 0xff) return null;
  return photoFiles.save(person.user.id, fileName(path, size), jpeg);
}

/** From the device if it is there, else from the API. Null when it cannot be had just now. */
export function loadPhoto(person: SignIn, path: string, size: PhotoSize): Promise<string | null> {
  const key = keyOf(person.user.id, path, size);
  async function load(): Promise<string | null> {
    const uri =
      uris.get(key) ??
      (await photoFiles.find(person.user.id, fileName(path, size))) ??
      (isUploaded(path) ? await download(person, path, size) : null);
    if (uri) uris.set(key, uri);
    return uri;
  }
  const underWay =
    loading.get(key) ??
    load()
      .catch(() => null)
      .finally(() => loading.delete(key));
  loading.set(key, underWay);
  return underWay;
}

/** Keeps a photo made on this device, so that it never has to be downloaded. */
export async function keepPhoto(userId: string, path: string, jpeg: Jpeg): Promise<void> {
  for (const size of PHOTO_SIZES) {
    uris.set(keyOf(userId, path, size), await photoFiles.save(userId, fileName(path, size), jpeg));
  }
}

export async function forgetPhoto(userId: string, path: string): Promise<void> {
  for (const size of PHOTO_SIZES) {
    uris.delete(keyOf(userId, path, size));
    await photoFiles.remove(userId, fileName(path, size));
  }
}

onSignOut(async (userId) => {
  for (const key of uris.keys()) if (key.startsWith(userId)) uris.delete(key);
  await photoFiles.erase(userId);
});
