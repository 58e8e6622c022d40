import sharp from 'sharp';

import { postEntry } from '../apps/api/src/testing/entries';
import { addFamily, addGoal } from '../apps/api/src/testing/records';
import { expect, test } from './support/test';

/** Narrow upright stripes: full contrast where they are sharp, and flat grey where blurred. */
async function addStripedGoal(api, kid) {
  const row = Buffer.from(Array.from({ length: 64 }, (_, x) => (x % 2) * 255));
  const jpeg = await sharp(row, { raw: { width: 64, height: 1, channels: 1 } })
    .resize(1280, 960, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
  const { body } = await kid.post('/photos', jpeg, { headers: { 'content-type': 'image/jpeg' } });
  const id = await addGoal(api, kid);
  await kid.patch(`/goals/${id}`, body);
  return id;
}

/** Each tenth of the picture from the bottom up, read near both of its edges and in its middle. */
async function bandsOf(picture) {
  const { data, info } = await sharp(await picture.screenshot())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Array.from({ length: 10 }, (_, band) => {
    const contrasts = [0.15, 0.5, 0.85].map((within) => {
      const start = Math.floor(info.height * (1 - (band + within) / 10)) * info.width;
      const row = data.subarray(start + 40, start + info.width - 40);
      return Math.max(...row) - Math.min(...row);
    });
    if (contrasts.every((contrast) => contrast > 200)) return 'sharp';
    return contrasts.every((contrast) => contrast < 40) ? 'hidden' : 'mixed';
  });
}

const bandsAt = (step) => Array.from({ length: 10 }, (_, at) => (at < step ? 'sharp' : 'hidden'));
const pictureAt = (page, step) => page.getByRole('img', { name: `step ${step} of 10` });

async function expectSkiaStep(page, step) {
  const picture = pictureAt(page, step);
  await expect(picture.locator(`canvas[data-step="${step}"]`)).toBeVisible({ timeout: 30_000 });
  await expect.poll(() => bandsOf(picture)).toEqual(bandsAt(step));
}

test('in all 11 states, each cleared band is sharp and each other band is not', async ({
  api,
  device,
}) => {
  test.slow();
  const { kid, parent } = await addFamily(api);
  const id = await addStripedGoal(api, kid);
  // A parent's screen stays on the picture when the goal is reached.
  const page = await device({ as: parent, path: null });
  for (let step = 0; step <= 10; step++) {
    await page.goto(`/app/goal/${id}`);
    await expectSkiaStep(page, step);
    await postEntry(kid, id, 1000);
  }
});

test('acceptance 3: $15 on top of $40 of $100 is 55% and step 5', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  const id = await addStripedGoal(api, kid);
  await postEntry(kid, id, 4000);
  const page = await device({ as: kid, path: `/goal/${id}` });
  await expectSkiaStep(page, 4);

  await page.getByRole('button', { name: 'Add savings' }).click();
  await page.getByLabel('Amount').fill('15');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Halfway there!')).toBeVisible();
  await expect(page.getByText('55%', { exact: true })).toBeVisible();
  await expect(page.getByText('$5.00 more to see the next piece')).toBeVisible();
  await expect(page.getByText('$9.00/week')).toBeVisible();
  await expectSkiaStep(page, 5);
});

test('the hidden part is never sharp while the photo and Skia load', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  await postEntry(kid, await addStripedGoal(api, kid), 3000);
  const page = await device({ as: kid, path: null });
  const photo = new Promise((hold) => page.route('**/photos/**', hold));
  const skia = new Promise((hold) => page.context().route('**/canvaskit.wasm', hold));
  await page.goto('/app/home');
  const picture = pictureAt(page, 3);

  async function watchUntil(done) {
    for (let finished = false; !finished;) {
      const bands = await bandsOf(picture);
      expect(bands.slice(3)).not.toContain('sharp');
      finished = await done(bands);
    }
  }
  await watchUntil(() => true);
  await (await photo).continue();
  await watchUntil((bands) => bands.join() === bandsAt(3).join());
  await (await skia).continue();
  await watchUntil(() => picture.locator('canvas[data-step="3"]').isVisible());
  await expectSkiaStep(page, 3);
});

test('Skia draws more pictures than a page can have WebGL canvases', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  for (let count = 0; count < 20; count++) await addGoal(api, kid, { status: 'archived' });
  const page = await device({ as: kid, path: '/shelf', viewport: { width: 390, height: 2800 } });
  await expect(page.locator('canvas[data-step="0"]')).toHaveCount(20, { timeout: 30_000 });
  const painted = await page.locator('canvas').evaluateAll((all) => all.map((c) => c.toDataURL()));
  expect(new Set(painted).size).toBe(1);
  const { channels } = await sharp(Buffer.from(painted[0].split(',')[1], 'base64')).stats();
  expect(channels[1].stdev).toBeGreaterThan(5);
});
