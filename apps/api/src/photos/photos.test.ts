import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';

import { DAY_MS } from '@ksg/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { addFamily, addGoal } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';
import { quarterColors, quarters, quartersWithOrientation } from './testPictures';

const UPRIGHT = ['red', 'green', 'blue', 'yellow'];
const small = await quarters(40, 30).jpeg().toBuffer();

async function setUp() {
  const api = await useTestApi();
  const { kid, sibling } = await addFamily(api);
  const upload = (bytes = small, type = 'image/jpeg') =>
    kid.post('/photos', bytes, { headers: { 'content-type': type } });
  const newPath = async (bytes) => (await upload(bytes)).body.photo_path;
  const stored = async (bytes) => {
    const path = await newPath(bytes);
    return { full: (await kid.get(path)).bytes, card: (await kid.get(`${path}?size=card`)).bytes };
  };
  const exists = async (path) => (await kid.get(path)).status === 200;
  return { api, kid, sibling, upload, newPath, stored, exists };
}

test('all eight EXIF orientations are stored the same way up', async () => {
  const { stored } = await setUp();
  for (let orientation = 1; orientation <= 8; orientation++) {
    const { full, card } = await stored(await quartersWithOrientation(orientation));
    expect(await sharp(full).metadata()).toMatchObject({ width: 400, height: 300 });
    expect([await quarterColors(full), await quarterColors(card)]).toEqual([UPRIGHT, UPRIGHT]);
  }
});

test('no metadata survives', async () => {
  const { stored } = await setUp();
  const exif = { IFD0: { Artist: 'Ava' }, IFD3: { GPSLatitude: '40/1 44/1 0/1' } };
  const tagged = await quarters(400, 300).withExif(exif).jpeg().toBuffer();
  expect(tagged.includes('Ava')).toBe(true);
  for (const jpeg of Object.values(await stored(tagged))) {
    const { exif, xmp, iptc, icc } = await sharp(jpeg).metadata();
    expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
  }
});

test.each([
  ['a WebP', quarters(400, 300).webp()],
  ['a 16-bit PNG', quarters(400, 300).toColourspace('rgb16').png()],
  ['a panorama', quarters(12_000, 1000).jpeg()],
  ['48 megapixels', quarters(8000, 6000).jpeg()],
])('%s keeps its colours and fills a card', async (_, picture) => {
  const { card } = await (await setUp()).stored(await picture.toBuffer());
  expect(await quarterColors(card)).toEqual(UPRIGHT);
  expect(await sharp(card).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
});

test('a transparent PNG gets a white ground', async () => {
  const clear = await quarters(40, 30).ensureAlpha(0).png().toBuffer();
  const { full } = await (await setUp()).stored(clear);
  expect(await quarterColors(full)).toEqual(['white', 'white', 'white', 'white']);
});

test('even pure noise is stored in under 400 KB', async () => {
  const raw = { width: 1280, height: 960, channels: 3 };
  const noise = await sharp(randomBytes(1280 * 960 * 3), { raw })
    .png()
    .toBuffer();
  const { full, card } = await (await setUp()).stored(noise);
  expect(full.length + card.length).toBeLessThan(400_000);
});

test('anything else is refused, with its cause', async () => {
  const { upload } = await setUp();
  const overweight = Buffer.concat([small, Buffer.alloc(15 * 1024 * 1024)]);
  const whole = await quarters(2000, 1500).jpeg().toBuffer();
  for (const [bytes, status, cause] of [
    [Buffer.alloc(0), 422, /empty/],
    [Buffer.from('{"name":"Bike"}'), 422, /not a photo/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422, /SVG/],
    [Buffer.from('\0\0\0\x18ftypheic'), 422, /HEIC/],
    [await quarters(8, 6).gif().toBuffer(), 422, /GIF/],
    [whole.subarray(0, whole.length / 2), 422, /cut short/],
    [await quarters(8000, 6300).jpeg().toBuffer(), 413, /50 megapixels/],
    [overweight, 413, /15 MB/],
    [Readable.from([overweight]), 413, /15 MB/],
  ]) {
    const reply = await upload(bytes);
    expect([reply.status, reply.body.error.message]).toEqual([
      status,
      expect.stringMatching(cause),
    ]);
  }
});

test('large uploads that arrive together all get their turn', async () => {
  const { upload } = await setUp();
  const large = Buffer.concat([small, Buffer.alloc(2_000_000)]);
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => upload(large)));
  expect(replies.map((reply) => reply.status)).toEqual([201, 201, 201, 201, 201]);
});

test('nobody attaches another’s photo', async () => {
  const { api, sibling, newPath } = await setUp();
  const url = `/goals/${await addGoal(api, sibling)}`;
  const reply = await sibling.patch(url, { photo_path: await newPath() });
  expect([reply.status, reply.body.error.field]).toEqual([404, 'photo_path']);
});

test('a photo goes when its last goal lets go of it, or after a day unused', async () => {
  const { api, kid, newPath, exists } = await setUp();
  const [shared, next, unused] = [await newPath(), await newPath(), await newPath()];
  const [bike, tent] = [`/goals/${await addGoal(api, kid)}`, `/goals/${await addGoal(api, kid)}`];
  await kid.patch(bike, { photo_path: shared });
  await kid.patch(tent, { photo_path: shared });
  await kid.patch(bike, { photo_path: next });
  await kid.patch(bike, { name: 'BMX' });
  api.state.now += DAY_MS;
  await api.runJobs();
  expect(await Promise.all([shared, next, unused].map(exists))).toEqual([true, true, false]);

  await kid.delete(tent);
  await kid.patch(bike, { photo_path: null });
  expect(await Promise.all([shared, next].map(exists))).toEqual([false, false]);
});

test('only the newest 100 unused uploads are kept', async () => {
  const { api, newPath, exists } = await setUp();
  const paths = [];
  for (; paths.length < 101; api.state.now++) paths.push(await newPath());
  expect(await Promise.all(paths.slice(0, 2).map(exists))).toEqual([false, true]);
});
