import type { Jpeg, photoFiles as phoneFiles } from './photoFiles';

const cacheName = (userId: string): string => `photos.${userId}`;

export const photoFiles: typeof phoneFiles = {
  async find(userId: string, name: string): Promise<string | null> {
    const kept = await caches.match(`/${name}`, { cacheName: cacheName(userId) });
    return kept ? URL.createObjectURL(await kept.blob()) : null;
  },
  async read(uri: string): Promise<Jpeg> {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  },
  async save(userId: string, name: string, jpeg: Jpeg): Promise<string> {
    const blob = new Blob([jpeg], { type: 'image/jpeg' });
    const cache = await caches.open(cacheName(userId));
    // With the disk full, the photo still shows until the tab is closed.
    await cache.put(`/${name}`, new Response(blob)).catch(() => undefined);
    return URL.createObjectURL(blob);
  },
  async remove(userId: string, name: string): Promise<void> {
    await (await caches.open(cacheName(userId))).delete(`/${name}`);
  },
  async erase(userId: string): Promise<void> {
    await caches.delete(cacheName(userId));
  },
};
